import countries from './countries.js'

export default {
  title: 'Buscar',
  prompt: 'Busca un sitio o pega coordenadas',
  placeholder: 'Nombre o coordenadas',
  clear: 'Borrar la búsqueda',
  loading: 'Buscando',
  recent: 'Recientes',
  clearRecent: 'Borrar los recientes',
  results: 'Más sitios',
  coordinates: 'Coordenadas',
  save: 'Guardar {{name}} en tus Lugares',
  unsave: 'Quitar {{name}} de tus Lugares',
  start: {
    title: 'Cualquier punto del planeta',
    message: 'Escribe una ciudad, un pico o un lago, o pega coordenadas o el enlace de un mapa.',
  },
  noMatch: {
    title: 'Ningún sitio con ese nombre',
    message: 'Revisa la ortografía, prueba con la localidad más cercana o pega sus coordenadas.',
  },
  offline:
    'Para buscar por nombre hace falta conexión. Tus Lugares, los recientes y las coordenadas funcionan sin ella.',
  problem: {
    incomplete: 'Falta una coordenada. Escribe la latitud y luego la longitud: 40,42; −3,70',
    unreadable: 'No se entienden esas coordenadas. Prueba con 40,42; −3,70 o 40°25′01″N 3°42′14″O',
    ambiguous:
      'Esos números se pueden leer de varias formas. Separa la latitud y la longitud con un punto y coma.',
    latRange: 'La latitud va primero y debe estar entre −90 y 90.',
    lonRange: 'La longitud debe estar entre −180 y 180.',
    link: 'Ese enlace no contiene coordenadas. Ábrelo y copia las coordenadas o el enlace completo.',
    tooLong: 'Una búsqueda admite {{most}} caracteres como máximo.',
  },
  moveAlerts: {
    title_one: '¿Mover tu aviso a {{to}}?',
    title_other: '¿Mover tus {{count}} avisos a {{to}}?',
    message:
      'Sin tu ubicación, los avisos y los widgets de Aquí siguen el sitio que buscas. Ahora están en {{from}}.',
    confirm: 'Mover',
    cancel: 'Solo mirar',
  },
  kind: {
    peak: 'Pico',
    lake: 'Lago',
    island: 'Isla',
    beach: 'Playa',
    park: 'Parque',
    landmark: 'Punto de interés',
  },
  countries,
}
