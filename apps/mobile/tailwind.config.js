const path = require('node:path')

const { colors, radii } = require('./src/theme/tokens.ts')

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, '{app,src}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors,
    borderRadius: Object.fromEntries(
      Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
    ),
  },
}
