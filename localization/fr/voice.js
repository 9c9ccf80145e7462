export default {
  here: 'ici',
  inPlace: 'à {{place}}',
  atSpot: 'à {{place}}',
  time: '{{time}}',
  timeAtOne: '{{time}}',
  localTime: 'Les heures sont locales.',
  when: {
    today: 'à {{time}}',
    afterMidnight: 'à {{time}}, après minuit',
    tomorrow: 'demain à {{time}}',
    later: 'le {{date}} à {{time}}',
  },
  polar: {
    day: 'Le soleil ne se couche pas {{where}} aujourd’hui.',
    night: 'Le soleil ne se lève pas {{where}} aujourd’hui.',
  },
  sunset: {
    coming: 'Le soleil se couche {{where}} {{when}}.',
    next: 'Le prochain coucher aura lieu {{when}}.',
    hills: 'Le soleil passe derrière le relief à {{time}}.',
    longer: 'De cette hauteur, le soleil reste visible jusqu’à {{time}}.',
  },
  sunrise: {
    coming: 'Le soleil se lève {{where}} {{when}}.',
    next: 'Le prochain lever aura lieu {{when}}.',
    hills: 'Le soleil sort du relief à {{time}}.',
    longer: 'De cette hauteur, le soleil est visible dès {{time}}.',
  },
  alreadySet: 'Le soleil est déjà couché {{where}}.',
  hiddenAllDay: 'Le soleil reste derrière le relief toute la journée.',
  untilSunset: {
    coming: 'Le soleil se couche {{where}} dans {left}, {{when}}.',
    next: 'Le prochain coucher aura lieu dans {left}, {{when}}.',
  },
  golden: {
    coming: 'L’heure dorée commence {{where}} {{when}}.',
    comingIn: 'L’heure dorée commence {{where}} dans {left}, {{when}}.',
    now: 'C’est l’heure dorée {{where}}.',
    counting:
      'Le compte à rebours est sur votre écran verrouillé. L’heure dorée {{where}} va de {{start}} à {{end}}.',
    lasts: 'Elle dure jusqu’à {{time}}.',
    endsIn: 'Elle se termine dans {left}, à {{time}}.',
    none: 'Aucune heure dorée n’est attendue {{where}} aujourd’hui ni demain.',
  },
  sky: {
    score: '{{outing}}, le ciel s’annonce {{label}} {{where}}, avec {{score}} sur 100.',
    yes: 'Ça vaut la sortie.',
    no: 'Inutile de se déplacer.',
    unknown: 'Il n’y a pas encore de prévision {{where}}. Ouvrez Rimlight pour en obtenir une.',
    old: {
      today: 'Cette prévision date de {{time}}.',
      earlier: 'Cette prévision date du {{date}}.',
    },
  },
  bestSpot: {
    best: '{{outing}}, votre meilleur Spot est {{place}}, avec {{score}} sur 100 et un coucher à {{time}}.',
    noSpots: 'Vous n’avez pas encore de Spot. Ouvrez Rimlight pour en enregistrer un.',
    unknown: 'Aucun de vos Spots n’a de score pour le prochain coucher du soleil.',
  },
}
