export default {
  title: 'Insights',
  lockedTitle: 'Insights, with Premium',
  empty: {
    title: 'Nothing to count yet',
    message:
      'Add a photo to see your busiest months, your favourite spots and how the forecast did.',
  },
  entries: 'Entries',
  averageRating: 'Average rating',
  months: {
    title: 'Entries a month',
    earlier: 'Earlier months',
    later: 'Later months',
  },
  places: 'Most-used spots',
  forecast: {
    title: 'Ratings against the forecast',
    axes: 'Stars by sky score. A larger dot is more photos.',
    chart: 'Chart of your ratings against the sky score, for {{photos}}',
    hidden: 'A ring is a sky that low cloud or fog was forecast to hide.',
    averages: 'Your average rating for each forecast',
    none: 'None of your entries has a sky score yet. Photos from recent days get one when you are online.',
  },
}
