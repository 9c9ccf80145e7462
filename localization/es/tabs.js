export default {
  today: 'Hoy',
  map: 'Mapa',
  spots: 'Lugares',
  alerts: 'Avisos',
  journal: 'Diario',
}
