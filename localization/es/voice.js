export default {
  here: 'aquí',
  inPlace: 'en {{place}}',
  atSpot: 'en {{place}}',
  time: 'las {{time}}',
  timeAtOne: 'la {{time}}',
  localTime: 'Las horas son locales.',
  when: {
    today: 'a {{time}}',
    afterMidnight: 'a {{time}}, pasada la medianoche',
    tomorrow: 'mañana a {{time}}',
    later: 'el {{date}} a {{time}}',
  },
  polar: {
    day: 'Hoy el sol no se pone {{where}}.',
    night: 'Hoy el sol no sale {{where}}.',
  },
  sunset: {
    coming: 'El sol se pone {{where}} {{when}}.',
    next: 'La próxima puesta será {{when}}.',
    hills: 'El sol se oculta tras los montes a {{time}}.',
    longer: 'Desde esa altura el sol se ve hasta {{time}}.',
  },
  sunrise: {
    coming: 'El sol sale {{where}} {{when}}.',
    next: 'El próximo amanecer será {{when}}.',
    hills: 'El sol asoma tras los montes a {{time}}.',
    longer: 'Desde esa altura el sol se ve desde {{time}}.',
  },
  alreadySet: 'El sol ya se ha puesto {{where}}.',
  hiddenAllDay: 'El sol se queda tras los montes todo el día.',
  untilSunset: {
    coming: 'El sol se pone {{where}} dentro de {left}, {{when}}.',
    next: 'La próxima puesta será dentro de {left}, {{when}}.',
  },
  golden: {
    coming: 'La hora dorada empieza {{where}} {{when}}.',
    comingIn: 'La hora dorada empieza {{where}} dentro de {left}, {{when}}.',
    now: 'Ahora es la hora dorada {{where}}.',
    counting:
      'La cuenta atrás está en tu pantalla de bloqueo. La hora dorada {{where}} va de {{start}} a {{end}}.',
    lasts: 'Dura hasta {{time}}.',
    endsIn: 'Termina dentro de {left}, a {{time}}.',
    none: 'No habrá hora dorada {{where}} ni hoy ni mañana.',
  },
  sky: {
    score: '{{outing}}, el cielo {{where}} se prevé {{label}}, con {{score}} sobre 100.',
    yes: 'Vale la pena salir.',
    no: 'No compensa salir.',
    unknown: 'Aún no hay previsión {{where}}. Abre Rimlight para obtenerla.',
    old: {
      today: 'La previsión se hizo a {{time}}.',
      earlier: 'La previsión se hizo el {{date}}.',
    },
  },
  bestSpot: {
    best: '{{outing}}, tu mejor Lugar es {{place}}, con {{score}} sobre 100 y puesta a {{time}}.',
    noSpots: 'Aún no tienes Lugares. Abre Rimlight para guardar uno.',
    unknown: 'Ninguno de tus Lugares tiene puntuación para la próxima puesta de sol.',
  },
}
