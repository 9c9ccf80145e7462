export default {
  time: 'Heure',
  play: 'Faire défiler la journée',
  pause: 'Pause',
  loading: 'Chargement des bâtiments…',
  failed: 'Impossible de charger les bâtiments.',
  noData: 'Aucune donnée sur les bâtiments ici',
  tryElsewhere: 'Sans hauteurs, pas d’ombres. Déplacez la carte ou choisissez un autre lieu.',
  someHeights: 'Hauteur connue pour {{percent}} des bâtiments. Les autres restent à plat.',
  behindHills: 'À l’épingle, le soleil est derrière le relief.',
}
