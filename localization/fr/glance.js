export default {
  short: {
    blue: 'Heure bleue',
    golden: 'Heure dorée',
    sunrise: 'Lever',
    goldenEnd: 'Plein jour',
    sunset: 'Coucher',
    blueEnd: 'Nuit',
  },
  noScore: 'Pas de ciel à noter',
  starts: 'Début {{time}}',
  ends: 'Fin {{time}}',
  notices: {
    locked: {
      title: 'Rimlight Premium',
      detail: 'Touchez pour débloquer les widgets.',
    },
    noPlace: {
      title: 'Aucun lieu',
      detail: 'Ouvrez Rimlight pour choisir un lieu.',
    },
    expired: {
      title: 'Ouvrez Rimlight',
      detail: 'Ouvrez Rimlight pour actualiser les horaires.',
    },
  },
  texts: {
    noCountdown: 'Aucune heure dorée n’est assez proche pour un compte à rebours.',
    countdownRefused: 'Les réglages du téléphone n’autorisent pas le compte à rebours de Rimlight.',
    countdownName: 'Compte à rebours de l’heure dorée',
    stop: 'Arrêter',
  },
  durations: {
    hour: 'une heure',
    hours: '{n} heures',
    minute: 'une minute',
    minutes: '{n} minutes',
    both: '{hours} et {minutes}',
  },
}
