const path = require('node:path')

const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const NODE_MODULES_DIRECTORY = path.join(__dirname, '../../node_modules')

/** Builds the Metro configuration of the entry point in `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)
  // nativewind puts this path in the cache key. As a package specifier, it is the same in every
  // checkout, so all checkouts share Metro's transform cache.
  const transformerPath = path.relative(NODE_MODULES_DIRECTORY, config.transformerPath)

  return withNativeWind(
    { ...config, transformerPath, maxWorkers: 2 },
    {
      input: path.join(__dirname, 'src/theme/global.css'),
      configPath: path.join(__dirname, 'tailwind.config.js'),
      inlineRem: 16,
      disableTypeScriptGeneration: true,
    },
  )
}

module.exports = { createMetroConfig }
