export default {
  here: 'here',
  inPlace: 'in {{place}}',
  atSpot: 'at {{place}}',
  time: '{{time}}',
  timeAtOne: '{{time}}',
  localTime: 'Times are local.',
  when: {
    today: 'at {{time}}',
    afterMidnight: 'at {{time}}, after midnight',
    tomorrow: 'tomorrow at {{time}}',
    later: 'on {{date}} at {{time}}',
  },
  polar: {
    day: 'The sun does not set {{where}} today.',
    night: 'The sun does not rise {{where}} today.',
  },
  sunset: {
    coming: 'Sunset {{where}} is {{when}}.',
    next: 'The next sunset is {{when}}.',
    hills: 'The sun goes behind the hills at {{time}}.',
    longer: 'From that height you can see the sun until {{time}}.',
  },
  sunrise: {
    coming: 'Sunrise {{where}} is {{when}}.',
    next: 'The next sunrise is {{when}}.',
    hills: 'The sun clears the hills at {{time}}.',
    longer: 'From that height you can see the sun from {{time}}.',
  },
  alreadySet: 'The sun has already set {{where}}.',
  hiddenAllDay: 'The sun stays behind the hills all day.',
  untilSunset: {
    coming: 'The sun sets {{where}} in {left}, {{when}}.',
    next: 'The next sunset is in {left}, {{when}}.',
  },
  golden: {
    coming: 'Golden hour {{where}} starts {{when}}.',
    comingIn: 'Golden hour {{where}} starts in {left}, {{when}}.',
    now: 'It is golden hour {{where}} now.',
    counting:
      'The countdown is on your lock screen. Golden hour {{where}} is from {{start}} to {{end}}.',
    lasts: 'It lasts until {{time}}.',
    endsIn: 'It ends in {left}, at {{time}}.',
    none: 'No golden hour is coming {{where}} today or tomorrow.',
  },
  sky: {
    score: '{{outing}}, the sky {{where}} looks {{label}}, at {{score}} out of 100.',
    yes: 'It is worth going out.',
    no: 'It is not worth a trip.',
    unknown: 'There is no sky forecast {{where}} yet. Open Rimlight to get one.',
    old: {
      today: 'That forecast was made at {{time}}.',
      earlier: 'That forecast was made on {{date}}.',
    },
  },
  bestSpot: {
    best: '{{outing}}, your best Spot is {{place}}, at {{score}} out of 100, with sunset at {{time}}.',
    noSpots: 'You have no Spots yet. Open Rimlight to save one.',
    unknown: 'None of your Spots has a sky score for the coming sunset.',
  },
}
