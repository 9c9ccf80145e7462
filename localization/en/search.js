import countries from './countries.js'

export default {
  title: 'Search',
  prompt: 'Search a place or paste coordinates',
  placeholder: 'Name or coordinates',
  clear: 'Clear the search',
  loading: 'Searching',
  recent: 'Recent',
  clearRecent: 'Clear recent places',
  results: 'More places',
  coordinates: 'Coordinates',
  save: 'Save {{name}} as a Spot',
  unsave: 'Remove {{name}} from your Spots',
  start: {
    title: 'Anywhere on earth',
    message: 'Type a town, a peak or a lake, or paste coordinates or a map link.',
  },
  noMatch: {
    title: 'No place by that name',
    message: 'Check the spelling, try the nearest town, or paste its coordinates.',
  },
  offline:
    'Searching by name needs a connection. Your Spots, recent places and coordinates work without one.',
  problem: {
    incomplete: 'That is one coordinate. Give the latitude, then the longitude: 52.52, 13.405',
    unreadable: 'Those coordinates could not be read. Try 52.52, 13.405 or 52°31′12″N 13°24′18″E',
    ambiguous:
      'Those numbers can be read in more than one way. Put a semicolon between the latitude and the longitude.',
    latRange: 'Latitude comes first, and must be between −90 and 90.',
    lonRange: 'Longitude must be between −180 and 180.',
    link: 'That link holds no coordinates. Open it, then copy the coordinates or the full link.',
    tooLong: 'A search can have at most {{most}} characters.',
  },
  moveAlerts: {
    title_one: 'Move your alert to {{to}}?',
    title_other: 'Move your {{count}} alerts to {{to}}?',
    message:
      'Without your location, alerts and widgets for Here follow the place you search. They are now on {{from}}.',
    confirm: 'Move',
    cancel: 'Just look',
  },
  kind: {
    peak: 'Peak',
    lake: 'Lake',
    island: 'Island',
    beach: 'Beach',
    park: 'Park',
    landmark: 'Landmark',
  },
  countries,
}
