export default {
  label: {
    poor: 'Malo',
    fair: 'Regular',
    good: 'Bueno',
    great: 'Genial',
  },
  notYet: 'Aún no disponible',
  spoken: 'Puntuación del cielo {{score}}, {{label}}',
  answer: {
    yes: 'Vale la pena salir',
    no: 'No compensa salir',
    hidden: 'Seguramente tapado',
  },
  hiddenVerdict: '{{label}}, seguramente tapado',
  hidden: {
    lowCloud: 'Nubes bajas',
    fog: 'Niebla',
  },
  outing: {
    today: {
      am: 'Esta mañana',
      pm: 'Esta tarde',
    },
    tomorrow: {
      am: 'Mañana al amanecer',
      pm: 'Mañana por la tarde',
    },
  },
  reason: {
    canvas: 'Nubes altas que recogerán el color y pocas nubes bajas.',
    canvasWithGaps: 'Nubes altas que recogerán el color, con algunas bajas de por medio.',
    clean: 'Luz limpia, aunque con pocas nubes altas que colorear.',
    veiled: 'Muchas nubes altas, que se encenderán si el sol pasa por debajo.',
    thick: 'Demasiadas nubes para que pase la luz.',
    bare: 'Muy pocas nubes altas para recoger el color.',
    blocked: 'Es probable que las nubes bajas tapen el sol en el horizonte.',
    haze: 'La bruma apagará los colores.',
    lowCloud: 'Las nubes bajas seguramente taparán el cielo.',
    fog: 'La niebla seguramente tapará el cielo.',
  },
  input: {
    highCloud: 'Altas',
    midCloud: 'Medias',
    lowCloud: 'Bajas',
    visibilityM: 'Visib.',
    humidity: 'Humedad',
  },
}
