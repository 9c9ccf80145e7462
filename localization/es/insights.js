export default {
  title: 'Estadísticas',
  lockedTitle: 'Estadísticas, con Premium',
  empty: {
    title: 'Aún no hay nada que contar',
    message:
      'Añade una foto para ver tus meses más activos, tus lugares favoritos y cuánto acertó la previsión.',
  },
  entries: 'Entradas',
  averageRating: 'Valoración media',
  months: {
    title: 'Entradas por mes',
    earlier: 'Meses anteriores',
    later: 'Meses siguientes',
  },
  places: 'Lugares más frecuentes',
  forecast: {
    title: 'Valoraciones frente a la previsión',
    axes: 'Estrellas según la puntuación del cielo. Cuanto mayor es el punto, más fotos.',
    chart: 'Gráfico de tus valoraciones según la puntuación del cielo, para {{photos}}',
    hidden: 'Un aro es un cielo que se preveía tapado por nubes bajas o niebla.',
    averages: 'Tu valoración media según la previsión',
    none: 'Ninguna entrada tiene puntuación todavía. Las fotos recientes la reciben cuando tienes conexión.',
  },
}
