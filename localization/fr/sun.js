export default {
  sunrise: 'Lever du soleil',
  sunset: 'Coucher du soleil',
  short: {
    sunrise: 'Lever',
    sunset: 'Coucher',
  },
  phase: {
    night: 'Nuit',
    blue: 'Heure bleue',
    golden: 'Heure dorée',
    day: 'Plein jour',
  },
  countdown: {
    blue: 'Heure bleue dans',
    golden: 'Heure dorée dans',
    sunrise: 'Lever dans',
    goldenEnd: 'Fin de l’heure dorée dans',
    sunset: 'Coucher dans',
    blueEnd: 'Fin de l’heure bleue dans',
  },
  now: {
    blue: 'Heure bleue en cours',
    golden: 'Heure dorée en cours',
  },
  nowUntil: {
    blue: 'Heure bleue jusqu’à {{time}}',
    golden: 'Heure dorée jusqu’à {{time}}',
  },
  from: 'dès {{time}}',
  until: 'jusqu’à {{time}}',
  allDay: 'toute la journée',
  position: 'Hauteur {{elevation}}° · {{bearing}}',
  season: {
    day: 'Soleil de minuit',
    night: 'Nuit polaire',
  },
  polar: {
    day: 'Le soleil ne se couche pas',
    night: 'Le soleil ne se lève pas',
  },
  alreadyUp: 'Soleil déjà levé',
  next: {
    sunrise: 'Prochain lever le {{date}}',
    sunset: 'Prochain coucher le {{date}}',
  },
  visible: {
    hills: 'Visible {{time}}',
    open: 'Horizon dégagé',
    longer: '{{time}} d’ici, en hauteur',
    hidden: 'Derrière le relief toute la journée',
  },
}
