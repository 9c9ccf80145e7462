export default {
  short: {
    blue: 'Blue hour',
    golden: 'Golden hour',
    sunrise: 'Sunrise',
    goldenEnd: 'Daylight',
    sunset: 'Sunset',
    blueEnd: 'Nightfall',
  },
  noScore: 'No sky to score',
  starts: 'Starts {{time}}',
  ends: 'Ends {{time}}',
  notices: {
    locked: {
      title: 'Rimlight Premium',
      detail: 'Tap to unlock widgets.',
    },
    noPlace: {
      title: 'No place yet',
      detail: 'Open Rimlight to choose a place.',
    },
    expired: {
      title: 'Open Rimlight',
      detail: 'Open Rimlight to bring the times up to date.',
    },
  },
  texts: {
    noCountdown: 'No golden hour is near enough to count down to.',
    countdownRefused: 'Your phone’s settings do not allow Rimlight’s countdown.',
    countdownName: 'Golden hour countdown',
    stop: 'Stop',
  },
  durations: {
    hour: '1 hour',
    hours: '{n} hours',
    minute: '1 minute',
    minutes: '{n} minutes',
    both: '{hours} and {minutes}',
  },
}
