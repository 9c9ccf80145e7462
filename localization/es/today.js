export default {
  chart: 'El sol a lo largo del día',
  goldenSpan: 'Hora dorada {{span}}',
  loadingSky: 'Cargando la previsión',
  noScoreKept: 'Sin puntuación guardada',
  noVerdict: {
    past: 'Las previsiones de días pasados no se guardan.',
    future: 'La previsión aún no llega a este día. Abarca unas dos semanas.',
    offline: 'No se ha podido cargar la previsión. Las horas del sol no necesitan conexión.',
  },
  openSkyline: 'Muestra el horizonte en esa dirección',
  nearestHorizon: {
    night: 'En su punto más alto ({{time}}) queda {{degrees}}° bajo el horizonte.',
    day: 'En su punto más bajo ({{time}}) queda a {{degrees}}° del horizonte.',
  },
  days_one: '{{count}}\u00a0día',
  days_other: '{{count}}\u00a0días',
  untilPolarEnd: { night: 'hasta que salga el sol', day: 'hasta que se ponga el sol' },
  hills: {
    am: 'El sol asoma tras los montes ({{time}}) cuando ya ha acabado la hora dorada.',
    pm: 'Los montes tapan el sol ({{time}}) antes de que empiece la hora dorada.',
  },
  goodLight: 'La mejor luz',
  takeAlong: 'Llévalo contigo',
  share: 'Compartir este día',
  placeGone: 'Ese lugar ya no está guardado.',
  band: {
    lasts: 'Duración',
    sunFrom: 'Sol desde',
    sunTo: 'Sol hasta',
    remind: 'Avisarme',
    about: {
      night:
        'El sol está a más de 6° bajo el horizonte. Es hora de estrellas, luces de ciudad y trípode.',
      blue: 'El sol está entre 4° y 6° bajo el horizonte. El cielo se vuelve azul intenso y se iguala con las calles y ventanas iluminadas.',
      golden:
        'El sol está entre 4° bajo el horizonte y 6° por encima. La luz es cálida y suave, y las sombras, largas.',
      day: 'El sol está a más de 6° de altura. La luz es blanca y dura: es buen momento para explorar.',
    },
  },
}
