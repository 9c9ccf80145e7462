export default {
  time: 'Time of day',
  play: 'Play the day',
  pause: 'Pause',
  loading: 'Loading buildings…',
  failed: 'The buildings could not be loaded.',
  noData: 'No building data here',
  tryElsewhere: 'Shadows need building heights. Move the map, or pick another place.',
  someHeights: '{{percent}} of buildings here have a height. The rest lie flat.',
  behindHills: 'At the pin, the sun is behind the hills.',
}
