const { name, slug, scheme } = require('../../apps/mobile/app.config')

module.exports = {
  name,
  slug,
  scheme,
  platforms: ['web'],
  web: { bundler: 'metro', output: 'single', favicon: '../../apps/mobile/assets/icon.png' },
}
