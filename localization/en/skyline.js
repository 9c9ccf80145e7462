export default {
  title: 'Skyline',
  side: 'Sunrise or sunset',
  chart: 'The skyline towards {{bearing}}, with the sun’s path over it',
  allRound: 'The skyline all round, under the sun’s path for the whole day',
  visible: {
    sunrise: 'Visible sunrise',
    sunset: 'Visible sunset',
  },
  hills: {
    sunrise: 'The hills hold it back by {{duration}}',
    sunset: 'The hills take it {{duration}} early',
  },
  longer: {
    sunrise: '{{duration}} earlier from this height',
    sunset: '{{duration}} later from this height',
  },
  withoutOfficial: {
    hills: 'The hills hide the midnight sun',
    longer: 'Seen only from this height',
  },
  hidden: 'At its highest, {{degrees}}° under the ridge',
  unbroken: {
    title: 'In view all night',
    detail: 'From this height, the sun stays up',
  },
  officialOnly: 'Official time, over level ground',
  officialAt: 'Official {{time}}',
  sight: {
    inView: 'Sun in view',
    behindHills: 'Behind the hills',
    down: 'Below the horizon',
  },
  reading: {
    official: 'Official',
    bearing: 'Direction',
    height: 'Horizon',
    directSun: 'Direct sun',
    ground: 'Altitude',
  },
  range:
    'Worked out from the ground {{nearest}} to {{furthest}} away. Buildings, trees, and anything nearer or further are not counted.',
  loading: 'Loading the hills',
  failed: 'The hills around this place could not be loaded. Check your connection.',
  noTerrain: 'There is no terrain data for this place, so any hills around it are not counted.',
}
