export default {
  sunrise: 'Sunrise',
  sunset: 'Sunset',
  short: {
    sunrise: 'Sunrise',
    sunset: 'Sunset',
  },
  phase: {
    night: 'Night',
    blue: 'Blue hour',
    golden: 'Golden hour',
    day: 'Daylight',
  },
  countdown: {
    blue: 'Blue hour in',
    golden: 'Golden hour in',
    sunrise: 'Sunrise in',
    goldenEnd: 'Golden hour ends in',
    sunset: 'Sunset in',
    blueEnd: 'Blue hour ends in',
  },
  now: {
    blue: 'Blue hour now',
    golden: 'Golden hour now',
  },
  nowUntil: {
    blue: 'Blue hour now, until {{time}}',
    golden: 'Golden hour now, until {{time}}',
  },
  from: 'from {{time}}',
  until: 'until {{time}}',
  allDay: 'all day',
  position: 'Elevation {{elevation}}° · {{bearing}}',
  season: {
    day: 'Midnight sun',
    night: 'Polar night',
  },
  polar: {
    day: 'Sun does not set',
    night: 'Sun does not rise',
  },
  alreadyUp: 'Sun is already up',
  next: {
    sunrise: 'Next sunrise {{date}}',
    sunset: 'Next sunset {{date}}',
  },
  visible: {
    hills: 'Visible {{time}}',
    open: 'Open horizon',
    longer: '{{time}} from this height',
    hidden: 'Behind the hills all day',
  },
}
