export default {
  title: 'Compartir',
  export: 'Compartir la tarjeta',
  failed: 'No se pudo crear la tarjeta. Libera espacio en el teléfono e inténtalo de nuevo.',
  preview: 'Vista previa de la tarjeta',
  withPhoto: 'Foto',
  skyScore: 'Puntuación',
  side: 'Amanecer o atardecer',
  templates: {
    title: 'Estilo',
    horizon: 'Horizonte',
    arc: 'Arco solar',
    print: 'Lámina',
  },
  shapes: {
    title: 'Formato',
    story: '9:16',
    square: '1:1',
  },
}
