export default {
  title: 'Premium',
  discover: 'Pásate a Premium',
  summary: 'La semana, los widgets, las sombras y más',
  alsoIncluded: 'También en Premium',
  features: {
    week: {
      name: 'Semana',
      promise: 'Elige el mejor día para salir',
      detail:
        'Siete mañanas y siete tardes con su puntuación, para un sitio o para todos tus Lugares.',
    },
    widgets: {
      name: 'Widgets',
      promise: 'La luz de un vistazo',
      detail:
        'La cuenta atrás y la puntuación en la pantalla de inicio, la de bloqueo y los controles.',
    },
    shadowMap: {
      name: 'Mapa de sombras',
      promise: 'Mira en qué calles da el sol',
      detail: 'Luz y sombra entre los edificios, a cualquier hora de cualquier día.',
    },
    sunPath: {
      name: 'Trayectoria solar',
      promise: 'Mira dónde estará el sol',
      detail: 'Su recorrido y su hora dorada, dibujados sobre la imagen de tu cámara.',
    },
    spots: {
      name: 'Más Lugares',
      promise: 'Guarda todos tus sitios favoritos',
      detail: 'Guarda hasta {{most}} Lugares. Los {{free}} primeros son gratis.',
    },
    minScore: {
      name: 'Puntuación mínima',
      promise: 'Avisos solo para los buenos cielos',
      detail: 'El aviso no suena si el cielo no llega a la puntuación que elijas.',
    },
    insights: {
      name: 'Estadísticas',
      promise: 'Aprende de tus atardeceres',
      detail: 'Tus meses, tus sitios favoritos y tus valoraciones frente a la previsión.',
    },
  },
  sampleSpots: { lighthouse: 'El faro', ridge: 'Cresta oeste', harbour: 'Puerto viejo' },
  plan: 'Plan',
  plans: {
    monthly: { name: 'Mensual', period: 'al mes' },
    yearly: { name: 'Anual', period: 'al año' },
    lifetime: { name: 'De por vida', period: 'pago único' },
  },
  saving: '−{{percent}}',
  buy: 'Desbloquear Premium',
  loading: 'Cargando los precios',
  noPrices: 'No se ha podido conectar con la tienda para mostrar los precios.',
  unavailable:
    'Las compras no están disponibles en este teléfono. Todo lo gratuito sigue funcionando.',
  refused: 'La compra no se ha completado. Revisa tu conexión y tu método de pago.',
  pending: 'La compra está pendiente de aprobación. Premium se activará en cuanto llegue.',
  renewal:
    'El plan mensual o anual se renueva automáticamente, salvo que lo canceles en tu cuenta del App Store al menos un día antes de que termine. Si Premium termina, no se borra nada de lo que guardaste.',
  terms: 'Condiciones de uso',
  restore: 'Restaurar compras',
  restoreShort: 'Restaurar',
  restored: 'Tu compra se ha restaurado.',
  nothingToRestore: 'Esta cuenta no tiene compras que restaurar.',
  restoreFailed: 'No se han podido restaurar tus compras.',
  isOn: 'Premium está activado',
  forGood: 'Tuyo para siempre',
  paidUntil: '{{plan}}, pagado hasta el {{date}}',
  manage: 'Gestionar la suscripción',
}
