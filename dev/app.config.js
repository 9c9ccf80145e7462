// Native projects are generated from the root. This project only serves JavaScript to them.
const {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  backgroundColor,
} = require('../app.config')

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  backgroundColor,
  platforms: ['ios', 'android', 'web'],
}
