const { expo } = require('../app.json');

// Icons and config plugins apply to native builds, which use the root project. Their relative
// paths would not resolve from this directory.
const { name, slug, version, scheme, orientation, userInterfaceStyle, experiments } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: ['android', 'ios', 'web'],
  web: { output: 'single' },
};
