export default {
  label: {
    poor: 'Poor',
    fair: 'Fair',
    good: 'Good',
    great: 'Great',
  },
  notYet: 'Not yet available',
  spoken: 'Sky score {{score}}, {{label}}',
  answer: {
    yes: 'Worth going out',
    no: 'Not worth a trip',
    hidden: 'Probably hidden',
  },
  hiddenVerdict: '{{label}}, probably hidden',
  hidden: {
    lowCloud: 'Low cloud',
    fog: 'Fog',
  },
  outing: {
    today: {
      am: 'This morning',
      pm: 'Tonight',
    },
    tomorrow: {
      am: 'Tomorrow morning',
      pm: 'Tomorrow evening',
    },
  },
  reason: {
    canvas: 'Higher cloud to catch the colour, and little down low.',
    canvasWithGaps: 'Higher cloud to catch the colour, with some low cloud in the way.',
    clean: 'Clean light, though there is little high cloud to colour.',
    veiled: 'Plenty of higher cloud, which will glow if the sun gets under it.',
    thick: 'Too much cloud overhead for the light to get through.',
    bare: 'Too little higher cloud to catch any colour.',
    blocked: 'Low cloud is likely to block the sun near the horizon.',
    haze: 'Haze will wash out the colours.',
    lowCloud: 'Low cloud will probably hide the sky.',
    fog: 'Fog will probably hide the sky.',
  },
  input: {
    highCloud: 'High',
    midCloud: 'Mid',
    lowCloud: 'Low',
    visibilityM: 'Visibility',
    humidity: 'Humidity',
  },
}
