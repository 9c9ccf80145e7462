export default {
  location: {
    title: 'Catch the good light',
    message: 'Rimlight uses your location to time golden hour and score the sky where you stand.',
  },
  notifications: {
    title: 'Get a nudge in time',
    message:
      'Rimlight can remind you before the light comes. It sends only the alerts that you set.',
  },
  example: {
    title: 'Golden hour in 30 min',
    body: 'Great sky. Worth going out.',
  },
  allow: 'Allow',
  allowNotifications: 'Allow notifications',
  searchInstead: 'Search a place instead',
  later: 'Later',
}
