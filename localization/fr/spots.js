export default {
  saved: 'Spot enregistré\u00a0: {{name}}.',
  full: 'Vous avez {{most}} Spots, le maximum dans Rimlight. Supprimez-en un pour en ajouter un autre.',
}
