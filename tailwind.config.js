const { colors, fonts, radii } = require('./components/theme')

module.exports = {
  content: [`${__dirname}/{components,screens,dev/panel}/**/*.js`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors,
      fontFamily: { figure: fonts.light, display: fonts.regular, title: fonts.medium },
      borderRadius: { panel: `${radii.panel}px`, control: `${radii.control}px` },
    },
  },
}
