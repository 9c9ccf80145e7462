export default {
  time: 'Hora del día',
  play: 'Reproducir el día',
  pause: 'Pausa',
  loading: 'Cargando edificios…',
  failed: 'No se han podido cargar los edificios.',
  noData: 'Aquí no hay datos de edificios',
  tryElsewhere: 'Sin alturas no hay sombras. Mueve el mapa o elige otro sitio.',
  someHeights: 'Se conoce la altura del {{percent}} de los edificios. El resto queda plano.',
  behindHills: 'En el marcador, el sol está tras los montes.',
}
