export default {
  title: 'Horizonte',
  side: 'Salida o puesta del sol',
  chart: 'El horizonte hacia {{bearing}}, con la trayectoria del sol',
  allRound: 'Todo el horizonte, bajo la trayectoria del sol del día entero',
  visible: {
    sunrise: 'Amanecer visible',
    sunset: 'Puesta visible',
  },
  hills: {
    sunrise: 'Los montes lo retrasan {{duration}}',
    sunset: 'Los montes la adelantan {{duration}}',
  },
  longer: {
    sunrise: '{{duration}} antes desde esta altura',
    sunset: '{{duration}} después desde esta altura',
  },
  withoutOfficial: {
    hills: 'Los montes tapan el sol de medianoche',
    longer: 'Solo se ve desde esta altura',
  },
  hidden: 'En lo más alto, {{degrees}}° bajo la cresta',
  unbroken: {
    title: 'Visible toda la noche',
    detail: 'Desde esta altura, el sol no se oculta',
  },
  officialOnly: 'Hora oficial, en terreno llano',
  officialAt: 'Oficial {{time}}',
  sight: {
    inView: 'Sol a la vista',
    behindHills: 'Tras los montes',
    down: 'Bajo el horizonte',
  },
  reading: {
    official: 'Oficial',
    bearing: 'Dirección',
    height: 'Horizonte',
    directSun: 'Sol directo',
    ground: 'Altitud',
  },
  range:
    'Calculado con el terreno situado entre {{nearest}} y {{furthest}}. No cuentan los edificios, los árboles ni lo que quede más cerca o más lejos.',
  loading: 'Cargando el relieve',
  failed: 'No se ha podido cargar el relieve de este lugar. Comprueba tu conexión.',
  noTerrain: 'No hay datos del terreno para este lugar, así que no se tiene en cuenta el relieve.',
}
