export default {
  location: {
    title: 'Saisissez la belle lumière',
    message:
      'Rimlight utilise votre position pour calculer l’heure dorée et noter le ciel là où vous êtes.',
  },
  notifications: {
    title: 'Soyez prévenu à temps',
    message:
      'Rimlight peut vous prévenir avant la belle lumière. Vous ne recevez que les alertes que vous créez.',
  },
  example: {
    title: 'Heure dorée dans 30 min',
    body: 'Ciel superbe. Ça vaut la sortie.',
  },
  allow: 'Autoriser',
  allowNotifications: 'Autoriser les notifications',
  searchInstead: 'Chercher plutôt un lieu',
  later: 'Plus tard',
}
