const { createHash } = require('node:crypto')
const { readFileSync } = require('node:fs')
const path = require('node:path')

const babelJest = require('babel-jest')

const toolchainHash = createHash('sha1')
  .update(readFileSync(path.join(__dirname, 'jest.transformer.js')))
  .update(require('babel-preset-expo/package.json').version)
  .update(require('react-native-worklets/package.json').version)
  .digest('hex')

/** babel-jest with a cache key free of absolute paths, so that all checkouts share one cache. */
function createTransformer({ caller }) {
  return {
    ...babelJest.createTransformer({ caller, configFile: false, presets: ['babel-preset-expo'] }),
    getCacheKey(source, sourcePath, { config, instrument }) {
      const relativePath = path.relative(config.rootDir, sourcePath)
      return createHash('sha1')
        .update(JSON.stringify([toolchainHash, caller, instrument, relativePath, source]))
        .digest('hex')
    },
  }
}

module.exports = { createTransformer }
