export default {
  location: {
    title: 'No te pierdas la mejor luz',
    message:
      'Rimlight usa tu ubicación para calcular la hora dorada y puntuar el cielo donde estás.',
  },
  notifications: {
    title: 'Recibe un aviso a tiempo',
    message:
      'Rimlight puede avisarte antes de que llegue la luz. Solo envía los avisos que tú crees.',
  },
  example: {
    title: 'Hora dorada en 30 min',
    body: 'Cielo genial. Vale la pena salir.',
  },
  allow: 'Permitir',
  allowNotifications: 'Permitir notificaciones',
  searchInstead: 'Prefiero buscar un lugar',
  later: 'Más tarde',
}
