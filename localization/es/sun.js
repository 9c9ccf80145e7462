export default {
  sunrise: 'Amanecer',
  sunset: 'Puesta de sol',
  short: {
    sunrise: 'Salida',
    sunset: 'Puesta',
  },
  phase: {
    night: 'Noche',
    blue: 'Hora azul',
    golden: 'Hora dorada',
    day: 'Pleno día',
  },
  countdown: {
    blue: 'Hora azul en',
    golden: 'Hora dorada en',
    sunrise: 'Amanece en',
    goldenEnd: 'Fin de la hora dorada en',
    sunset: 'Puesta de sol en',
    blueEnd: 'Fin de la hora azul en',
  },
  now: {
    blue: 'Ahora es la hora azul',
    golden: 'Ahora es la hora dorada',
  },
  nowUntil: {
    blue: 'Hora azul ahora · fin {{time}}',
    golden: 'Hora dorada ahora · fin {{time}}',
  },
  from: 'desde {{time}}',
  until: 'hasta {{time}}',
  allDay: 'todo el día',
  position: 'Altura {{elevation}}° · {{bearing}}',
  season: {
    day: 'Sol de medianoche',
    night: 'Noche polar',
  },
  polar: {
    day: 'El sol no se pone',
    night: 'El sol no sale',
  },
  alreadyUp: 'El sol ya ha salido',
  next: {
    sunrise: 'Próximo amanecer: {{date}}',
    sunset: 'Próxima puesta: {{date}}',
  },
  visible: {
    hills: 'Visible {{time}}',
    open: 'Horizonte libre',
    longer: '{{time}} desde esta altura',
    hidden: 'Tras los montes todo el día',
  },
}
