export default {
  today: 'Today',
  map: 'Map',
  spots: 'Spots',
  alerts: 'Alerts',
  journal: 'Journal',
}
