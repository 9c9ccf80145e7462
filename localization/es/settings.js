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
  privacy: {
    title: 'Privacidad',
    position: {
      name: 'Lugares',
      text: 'El servidor de Rimlight recibe lo que buscas, y posiciones con un kilómetro de margen para el tiempo. Solo el horizonte y el callejero necesitan el punto exacto. Nada de ello se asocia a una cuenta.',
    },
    journal: {
      name: 'Diario',
      text: 'Se queda en este teléfono salvo que inicies sesión para sincronizarlo. Entonces el servidor guarda tu correo, tus entradas y tus fotos hasta que elimines la cuenta. En cualquier caso, se envían la fecha de cada foto y su posición aproximada para nombrarla y puntuarla.',
    },
    tracking: {
      name: 'Sin rastreo',
      text: 'No hay anuncios ni analíticas.',
    },
  },
  about: {
    title: 'Acerca de',
    version: 'Versión {{version}}',
    summary:
      'Las horas del sol se calculan en tu teléfono, sin cobertura. La puntuación del cielo sale de la previsión de nubes, visibilidad y humedad.',
    data: 'Fuentes de los datos',
    creditsFailed: 'Las fuentes del tiempo, los lugares y el relieve necesitan conexión.',
    subject: {
      weather: 'Tiempo',
      places: 'Búsqueda de lugares',
      terrain: 'Relieve',
      streets: 'Calles y edificios',
      worldMap: 'Mapa del mundo',
      mapTowns: 'Ciudades del mapa',
      countries: 'Nombres de países',
      timeZones: 'Límites de husos horarios',
    },
  },
}
