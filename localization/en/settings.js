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
  privacy: {
    title: 'Privacy',
    position: {
      name: 'Places',
      text: 'Rimlight’s server gets what you search for, and positions to about a kilometre for the weather. Only the horizon and the street map need the exact spot. None of it is tied to an account.',
    },
    journal: {
      name: 'Journal',
      text: 'It stays on this phone unless you sign in to sync. The server then keeps your email address, entries and photos until you delete your account. Either way, a photo’s date and its position to about a kilometre are sent to name and score it.',
    },
    tracking: {
      name: 'No tracking',
      text: 'There are no adverts and no analytics.',
    },
  },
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
      countries: 'Country names',
      timeZones: 'Time zone borders',
    },
  },
}
