export default {
  title: 'Ligne d’horizon',
  side: 'Lever ou coucher',
  chart: 'La ligne d’horizon vers {{bearing}}, avec la course du soleil',
  allRound: 'Le tour d’horizon, sous la course du soleil de toute la journée',
  visible: {
    sunrise: 'Lever visible',
    sunset: 'Coucher visible',
  },
  hills: {
    sunrise: 'Le relief le retarde de {{duration}}',
    sunset: 'Le relief l’avance de {{duration}}',
  },
  longer: {
    sunrise: '{{duration}} plus tôt à cette altitude',
    sunset: '{{duration}} plus tard à cette altitude',
  },
  withoutOfficial: {
    hills: 'Le relief cache le soleil de minuit',
    longer: 'Visible seulement à cette altitude',
  },
  hidden: 'Au plus haut, {{degrees}}° sous la crête',
  unbroken: {
    title: 'Visible toute la nuit',
    detail: 'À cette altitude, le soleil reste levé',
  },
  officialOnly: 'Heure officielle, en terrain plat',
  officialAt: 'Officiel {{time}}',
  sight: {
    inView: 'Soleil visible',
    behindHills: 'Derrière le relief',
    down: 'Sous l’horizon',
  },
  reading: {
    official: 'Officiel',
    bearing: 'Direction',
    height: 'Horizon',
    directSun: 'Soleil direct',
    ground: 'Altitude',
  },
  range:
    'Calculé d’après le relief situé entre {{nearest}} et {{furthest}}. Les bâtiments, les arbres et ce qui est plus près ou plus loin ne comptent pas.',
  loading: 'Chargement du relief',
  failed: 'Impossible de charger le relief autour de ce lieu. Vérifiez votre connexion.',
  noTerrain:
    'Il n’y a pas de données de terrain pour ce lieu : le relief n’est pas pris en compte.',
}
