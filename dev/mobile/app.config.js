const {
  name,
  slug,
  scheme,
  platforms,
  orientation,
  userInterfaceStyle,
} = require('../../apps/mobile/app.config')

module.exports = { name, slug, scheme, platforms, orientation, userInterfaceStyle }
