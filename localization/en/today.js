export default {
  chart: 'The sun through the day',
  goldenSpan: 'Golden hour {{span}}',
  loadingSky: 'Loading the forecast',
  noScoreKept: 'No score kept',
  noVerdict: {
    past: 'Forecasts are not kept once their day has passed.',
    future: 'The forecast does not reach this day yet. It looks about two weeks ahead.',
    offline: 'The forecast could not be loaded. Sun times need no connection.',
  },
  openSkyline: 'Shows the skyline in that direction',
  nearestHorizon: {
    night: 'The sun is nearest at {{time}}, {{degrees}}° under the horizon.',
    day: 'The sun is lowest at {{time}}, {{degrees}}° from the horizon.',
  },
  days_one: '{{count}}\u00a0day',
  days_other: '{{count}}\u00a0days',
  untilPolarEnd: { night: 'until the sun rises', day: 'until the sun sets' },
  hills: {
    am: 'The sun clears the hills at {{time}}, after golden hour ends.',
    pm: 'The hills take the sun at {{time}}, before golden hour starts.',
  },
  goodLight: 'The good light',
  takeAlong: 'Take it with you',
  share: 'Share this day',
  placeGone: 'That place is no longer saved.',
  band: {
    lasts: 'Lasts',
    sunFrom: 'Sun from',
    sunTo: 'Sun to',
    remind: 'Remind me',
    about: {
      night: 'The sun is more than 6° under the horizon. Time for stars, city lights and a tripod.',
      blue: 'The sun is 4° to 6° under the horizon. The sky turns deep blue and is about as bright as lit streets and windows.',
      golden:
        'The sun is between 4° under the horizon and 6° over it. The light is warm and soft, and shadows are long.',
      day: 'The sun is more than 6° high. The light is white and hard, so this is the time to scout.',
    },
  },
}
