const { name, slug, scheme, userInterfaceStyle } = require('../../apps/mobile/app.config')

module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  platforms: ['web'],
  web: { bundler: 'metro', output: 'single', favicon: '../../apps/mobile/assets/icon.png' },
}
