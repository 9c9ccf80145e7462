export default {
  chart: 'Le soleil au fil de la journée',
  goldenSpan: 'Heure dorée {{span}}',
  loadingSky: 'Chargement de la prévision',
  noScoreKept: 'Aucun score conservé',
  noVerdict: {
    past: 'Les prévisions des jours passés ne sont pas conservées.',
    future: 'La prévision ne couvre pas encore ce jour. Elle porte sur environ deux semaines.',
    offline: 'Impossible de charger la prévision. Les heures du soleil se passent de connexion.',
  },
  openSkyline: 'Affiche l’horizon dans cette direction',
  nearestHorizon: {
    night: 'Au plus haut à {{time}}, le soleil reste à {{degrees}}° sous l’horizon.',
    day: 'Au plus bas à {{time}}, le soleil est à {{degrees}}° de l’horizon.',
  },
  days_one: '{{count}}\u00a0jour',
  days_other: '{{count}}\u00a0jours',
  untilPolarEnd: { night: 'avant le retour du soleil', day: 'avant que le soleil se couche' },
  hills: {
    am: 'Le soleil sort du relief à {{time}}, après la fin de l’heure dorée.',
    pm: 'Le relief cache le soleil à {{time}}, avant le début de l’heure dorée.',
  },
  goodLight: 'La belle lumière',
  takeAlong: 'À emporter',
  share: 'Partager ce jour',
  placeGone: 'Ce lieu n’est plus enregistré.',
  band: {
    lasts: 'Durée',
    sunFrom: 'Soleil de',
    sunTo: 'Soleil à',
    remind: 'Me le rappeler',
    about: {
      night:
        'Le soleil est à plus de 6° sous l’horizon. Place aux étoiles, aux lumières de la ville et au trépied.',
      blue: 'Le soleil est entre 4° et 6° sous l’horizon. Le ciel, d’un bleu profond, s’équilibre avec les rues et les fenêtres éclairées.',
      golden:
        'Le soleil est entre 4° sous l’horizon et 6° au-dessus. La lumière est chaude et douce, les ombres sont longues.',
      day: 'Le soleil est à plus de 6° de hauteur. La lumière est blanche et dure\u00a0: c’est le moment des repérages.',
    },
  },
}
