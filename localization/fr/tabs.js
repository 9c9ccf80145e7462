export default {
  today: 'Aujourd’hui',
  map: 'Carte',
  spots: 'Spots',
  alerts: 'Alertes',
  journal: 'Journal',
}
