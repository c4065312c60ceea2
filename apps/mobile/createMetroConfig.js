const path = require('node:path')

const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

/** Builds the Metro configuration of the entry point in `projectRoot`. */
function createMetroConfig(projectRoot) {
  return withNativeWind(
    { ...getDefaultConfig(projectRoot), maxWorkers: 2 },
    {
      input: path.join(__dirname, 'src/theme/global.css'),
      configPath: path.join(__dirname, 'tailwind.config.js'),
      inlineRem: 16,
      disableTypeScriptGeneration: true,
    },
  )
}

module.exports = { createMetroConfig }
