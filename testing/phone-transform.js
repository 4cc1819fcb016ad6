// Jest's Babel transform, which hands a file compiled for one platform on to the other. Outside
// production, all that Expo's preset takes from the platform is `process.env.EXPO_OS`.
const babelJest = require('babel-jest')

const compiled = new Map()

exports.createTransformer = (options) => {
	// As Metro does. Without an engine, the preset would rewrite everything for a far older one.
	const caller = { ...options.caller, engine: 'hermes' }
	const babel = babelJest.createTransformer({ ...options, caller })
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
