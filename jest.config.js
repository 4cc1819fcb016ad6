const phone = (platform) => ({
	preset: `jest-expo/${platform}`,
	testMatch: ['<rootDir>/**/*.phone.test.{ts,tsx}'],
	resolver: 'react-native-worklets/jest/resolver.js',
	moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
})

module.exports = { projects: [phone('ios'), phone('android')] }
