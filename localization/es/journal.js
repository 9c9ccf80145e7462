export default {
  add: 'Añadir una foto',
  photos_one: '{{number}} foto',
  photos_other: '{{number}} fotos',
  stars: '{{rating}} de {{most}} estrellas',
  loading: 'Abriendo tu diario',
  empty: {
    title: 'Guarda tus mejores cielos',
    message:
      'Añade una foto y Rimlight la archiva con su lugar, su luz y la puntuación de ese día.',
  },
  failed: {
    title: 'No se pudo abrir tu diario',
    message: 'Tus entradas no han cambiado. Inténtalo de nuevo o reinicia el teléfono.',
  },
  unreadable_one:
    'No se pudo leer una entrada. Sigue en tu teléfono. Prueba a actualizar Rimlight.',
  unreadable_other:
    'No se pudieron leer {{count}} entradas. Siguen en tu teléfono. Prueba a actualizar Rimlight.',
  calendar: {
    title: 'Calendario',
    none: 'No hay fotos este mes',
  },
  entry: {
    zoom: 'Ampliar la foto',
    photo: 'Foto',
    notDownloaded: 'La foto aún no está en este teléfono',
    older: 'Entrada más antigua',
    newer: 'Entrada más reciente',
    share: 'Compartir',
    forecast: {
      sunrise: 'Previsión del amanecer',
      sunset: 'Previsión de la puesta',
    },
    skyWaiting: 'Se añadirá cuando tengas conexión',
    noSky: 'Sin puntuación ese día',
    gone: {
      title: 'Esta entrada se eliminó',
      message: 'Se eliminó en otro teléfono que comparte tu diario.',
    },
  },
  timing: {
    before: {
      sunrise: '{{duration}} antes del amanecer',
      sunset: '{{duration}} antes de la puesta',
    },
    at: {
      sunrise: 'Al amanecer',
      sunset: 'A la puesta de sol',
    },
    after: {
      sunrise: '{{duration}} después del amanecer',
      sunset: '{{duration}} después de la puesta',
    },
  },
  delete: {
    title: '¿Eliminar esta entrada?',
    message:
      'La entrada y la copia de su foto en Rimlight desaparecerán para siempre de todos los teléfonos que sincronices.',
    failed: 'No se pudo eliminar la entrada. Libera espacio en el teléfono e inténtalo de nuevo.',
  },
  sync: {
    local: 'Pendiente de sincronizar',
    uploading: 'Sincronizando',
    synced: 'Sincronizada',
    failed: 'Sin sincronizar',
    failedMessage: 'No se pudo sincronizar esta entrada. Está a salvo en este teléfono.',
    tooLarge: 'Esta foto es demasiado grande para sincronizarla. Está a salvo en este teléfono.',
  },
  editor: {
    newTitle: 'Nueva entrada',
    editTitle: 'Editar entrada',
    start: 'Empieza con una foto',
    startHint: 'La fecha, la hora y el lugar se rellenan solos.',
    library: 'Elegir una foto',
    camera: 'Hacer una foto',
    preparing: 'Preparando la foto',
    date: 'Fecha',
    time: 'Hora',
    place: 'Lugar',
    rating: 'Tu valoración',
    note: 'Nota',
    notePlaceholder: 'La luz, el objetivo, qué probar la próxima vez',
    noTime: 'Esta foto no indica cuándo se hizo. Comprueba la fecha y la hora.',
    noPosition: 'Esta foto no indica dónde se hizo. Elige el lugar.',
    unfinished: 'Aún sin guardar. Revisa: {{fields}}.',
    saveFailed:
      'No se pudo guardar la entrada. Libera espacio en el teléfono e inténtalo de nuevo.',
    photoProblem: {
      tooLarge: 'Esta foto supera los {{most}} MB. Elige una copia más pequeña.',
      unreadable: 'No se pudo abrir esta foto. Elige otra o libera espacio en el teléfono.',
      denied: 'Rimlight no tiene permiso para usar la cámara.',
    },
    fault: {
      date: 'Esta fecha aún no ha llegado. Elige el día en que hiciste la foto.',
      place: 'Elige el lugar donde hiciste la foto.',
      rating: 'Dale a la foto de 1 a 5 estrellas.',
      note: 'Una nota admite hasta {{most}} caracteres, y esta tiene {{length}}.',
    },
  },
}
