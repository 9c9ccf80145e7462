export default {
  title: 'Ajustes',
  display: 'Pantalla',
  clock: 'Reloj',
  clock12: '12 h',
  clock24: '24 h',
  units: 'Unidades',
  metric: 'km',
  imperial: 'millas',
  language: 'Idioma',
  phoneLanguage: 'Igual que el teléfono',
  about: {
    title: 'Acerca de',
    version: 'Versión {{version}}',
    summary:
      'Las horas del sol se calculan en tu teléfono, sin cobertura. La nota del cielo sale de la previsión de nubes, visibilidad y humedad.',
    data: 'Fuentes de los datos',
    creditsFailed: 'Las fuentes del tiempo, los lugares y el relieve necesitan conexión.',
    subject: {
      weather: 'Tiempo',
      places: 'Búsqueda de lugares',
      terrain: 'Relieve',
      streets: 'Calles y edificios',
      worldMap: 'Mapa del mundo',
      mapTowns: 'Ciudades del mapa',
      timeZones: 'Límites de husos horarios',
    },
  },
}
