export default {
  add: 'Ajouter une photo',
  photos_one: '{{number}} photo',
  photos_other: '{{number}} photos',
  stars: '{{rating}} sur {{most}} étoiles',
  loading: 'Ouverture de votre journal',
  empty: {
    title: 'Gardez vos plus beaux ciels',
    message:
      'Ajoutez une photo : Rimlight la classe avec son lieu, sa lumière et le score du jour.',
  },
  failed: {
    title: 'Impossible d’ouvrir votre journal',
    message: 'Vos entrées n’ont pas été modifiées. Réessayez ou redémarrez votre téléphone.',
  },
  unreadable_one:
    'Une entrée est illisible. Elle reste sur votre téléphone. Essayez de mettre Rimlight à jour.',
  unreadable_other:
    '{{count}} entrées sont illisibles. Elles restent sur votre téléphone. Essayez de mettre Rimlight à jour.',
  calendar: {
    title: 'Calendrier',
    none: 'Aucune photo ce mois-ci',
  },
  entry: {
    zoom: 'Agrandir la photo',
    photo: 'Photo',
    notDownloaded: 'La photo n’est pas encore sur ce téléphone',
    older: 'Entrée plus ancienne',
    newer: 'Entrée plus récente',
    share: 'Partager',
    forecast: {
      sunrise: 'Prévision du lever',
      sunset: 'Prévision du coucher',
    },
    skyWaiting: 'Ajoutée dès votre retour en ligne',
    noSky: 'Pas de score ce jour-là',
    gone: {
      title: 'Cette entrée a été supprimée',
      message: 'Elle a été supprimée sur un autre téléphone qui partage votre journal.',
    },
  },
  timing: {
    before: {
      sunrise: '{{duration}} avant le lever',
      sunset: '{{duration}} avant le coucher',
    },
    at: {
      sunrise: 'Au lever du soleil',
      sunset: 'Au coucher du soleil',
    },
    after: {
      sunrise: '{{duration}} après le lever',
      sunset: '{{duration}} après le coucher',
    },
  },
  delete: {
    title: 'Supprimer cette entrée ?',
    message:
      'L’entrée et la copie de sa photo dans Rimlight disparaîtront pour de bon, sur tous vos téléphones synchronisés.',
    failed:
      'Impossible de supprimer l’entrée. Libérez de l’espace sur votre téléphone et réessayez.',
  },
  sync: {
    local: 'En attente de synchronisation',
    uploading: 'Synchronisation en cours',
    synced: 'Synchronisée',
    failed: 'Non synchronisée',
    failedMessage: 'Cette entrée n’a pas pu être synchronisée. Elle reste sur ce téléphone.',
    tooLarge: 'Cette photo est trop lourde pour être synchronisée. Elle reste sur ce téléphone.',
  },
  editor: {
    newTitle: 'Nouvelle entrée',
    editTitle: 'Modifier',
    start: 'Commencez par une photo',
    startHint: 'Sa date, son heure et son lieu se remplissent tout seuls.',
    library: 'Choisir une photo',
    camera: 'Prendre une photo',
    preparing: 'Préparation de la photo',
    date: 'Date',
    time: 'Heure',
    place: 'Lieu',
    rating: 'Votre note',
    note: 'Commentaire',
    notePlaceholder: 'La lumière, l’objectif, quoi tenter la prochaine fois',
    noTime: 'Cette photo n’indique pas quand elle a été prise. Vérifiez la date et l’heure.',
    noPosition: 'Cette photo n’indique pas où elle a été prise. Choisissez le lieu.',
    unfinished: 'Pas encore enregistrée. À vérifier : {{fields}}.',
    saveFailed:
      'Impossible d’enregistrer l’entrée. Libérez de l’espace sur votre téléphone et réessayez.',
    photoProblem: {
      tooLarge: 'Cette photo dépasse {{most}} Mo. Choisissez-en une copie plus légère.',
      unreadable:
        'Impossible d’ouvrir cette photo. Choisissez-en une autre ou libérez de l’espace sur votre téléphone.',
      denied: 'Rimlight n’a pas accès à l’appareil photo.',
    },
    fault: {
      date: 'Cette date est encore à venir. Choisissez le jour de la prise de vue.',
      place: 'Choisissez le lieu de la prise de vue.',
      rating: 'Donnez de 1 à 5 étoiles à la photo.',
      note: 'Un commentaire compte au plus {{most}} caractères, et celui-ci en a {{length}}.',
    },
  },
}
