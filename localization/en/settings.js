export default {
  title: 'Settings',
  display: 'Display',
  clock: 'Clock',
  clock12: '12 h',
  clock24: '24 h',
  units: 'Units',
  metric: 'km',
  imperial: 'miles',
  language: 'Language',
  phoneLanguage: 'Same as the phone',
  about: {
    title: 'About',
    version: 'Version {{version}}',
    summary:
      'Sun times are worked out on your phone, so they need no signal. Sky scores come from forecast cloud, visibility and humidity.',
    data: 'Data credits',
    creditsFailed: 'The credits for weather, places and terrain need a connection.',
    subject: {
      weather: 'Weather',
      places: 'Place search',
      terrain: 'Terrain',
      streets: 'Streets and buildings',
      worldMap: 'World map',
      mapTowns: 'Towns on the map',
      timeZones: 'Time zone borders',
    },
  },
}
