export default {
  saved: '{{name}} ya está en tus Lugares.',
  full: 'Tienes {{most}} Lugares, el máximo que guarda Rimlight. Elimina uno para añadir otro.',
}
