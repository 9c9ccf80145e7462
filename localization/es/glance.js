export default {
  short: {
    blue: 'Hora azul',
    golden: 'Hora dorada',
    sunrise: 'Amanecer',
    goldenEnd: 'Pleno día',
    sunset: 'Puesta',
    blueEnd: 'Anochecer',
  },
  noScore: 'Sin cielo que puntuar',
  starts: 'Inicio {{time}}',
  ends: 'Fin {{time}}',
  notices: {
    locked: {
      title: 'Rimlight Premium',
      detail: 'Toca para desbloquear los widgets.',
    },
    noPlace: {
      title: 'Sin lugar',
      detail: 'Abre Rimlight para elegir un lugar.',
    },
    expired: {
      title: 'Abre Rimlight',
      detail: 'Abre Rimlight para actualizar las horas.',
    },
  },
  texts: {
    noCountdown: 'No hay ninguna hora dorada lo bastante cerca para una cuenta atrás.',
    countdownRefused: 'Los ajustes del teléfono no permiten la cuenta atrás de Rimlight.',
    countdownName: 'Cuenta atrás de la hora dorada',
    stop: 'Detener',
  },
  durations: {
    hour: 'una hora',
    hours: '{n} horas',
    minute: 'un minuto',
    minutes: '{n} minutos',
    both: '{hours} y {minutes}',
  },
}
