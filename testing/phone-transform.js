// Jest's Babel transform, which hands a file compiled for one platform on to the other. Outside
// production, all that Expo's preset takes from the platform is `process.env.EXPO_OS`.
const babelJest = require('babel-jest')

const compiled = new Map()

exports.createTransformer = (options) => {
	const babel = babelJest.createTransformer(options)
	return {
		...babel,
		process(source, path, context) {
			if (source.includes('EXPO_OS')) return babel.process(source, path, context)
			const key = [path, context.instrument, source].join('\0')
			if (!compiled.has(key)) compiled.set(key, babel.process(source, path, context))
			return compiled.get(key)
		},
	}
}
