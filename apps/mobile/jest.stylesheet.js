// Jest resolves stylesheet imports to this module: only Metro compiles Tailwind CSS.
module.exports = {}
