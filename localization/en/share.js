export default {
  title: 'Share card',
  export: 'Share the card',
  failed: 'The card could not be made. Free some space on your phone and try again.',
  preview: 'Preview of the card',
  withPhoto: 'Photo',
  skyScore: 'Sky score',
  side: 'Sunrise or sunset',
  templates: {
    title: 'Style',
    horizon: 'Horizon',
    arc: 'Sun arc',
    print: 'Print',
  },
  shapes: {
    title: 'Shape',
    story: 'Story',
    square: 'Square',
  },
}
