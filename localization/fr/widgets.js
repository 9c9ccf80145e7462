export default {
  title: 'Widgets et voix',
  lockScreen: 'Écran verrouillé',
  unlock: 'Débloquer les widgets',
  howTo: {
    title: 'Comment les ajouter',
    ios: {
      home: {
        name: 'Écran d’accueil',
        steps:
          'Appuyez longuement sur l’écran d’accueil, touchez Modifier, puis Ajouter un widget, et choisissez Rimlight. Modifiez le widget pour choisir un Spot.',
      },
      lock: {
        name: 'Écran verrouillé',
        steps:
          'Appuyez longuement sur l’écran verrouillé, touchez Personnaliser, puis la zone au-dessus ou en dessous de l’heure.',
      },
      control: {
        name: 'Centre de contrôle',
        steps:
          'Ouvrez le centre de contrôle, touchez +, puis Ajouter une commande, et cherchez Rimlight.',
      },
      watch: {
        name: 'Apple Watch',
        steps: 'Installez Rimlight depuis l’app Watch, puis ajoutez-le à un cadran. C’est gratuit.',
      },
    },
    android: {
      home: {
        name: 'Écran d’accueil',
        steps:
          'Appuyez longuement sur l’écran d’accueil, touchez Widgets et faites glisser un widget Rimlight. Choisissez ensuite son lieu.',
      },
      lock: {
        name: 'Écran de verrouillage',
        steps:
          'Si votre téléphone propose des widgets sur l’écran de verrouillage, ceux de Rimlight figurent dans la liste.',
      },
      control: {
        name: 'Réglages rapides',
        steps: 'Balayez deux fois vers le bas, touchez le crayon et placez la tuile Rimlight.',
      },
      watch: {
        name: 'Wear OS',
        steps: 'Installez Rimlight sur la montre, puis ajoutez sa carte. C’est gratuit.',
      },
    },
  },
  countdown: {
    title: 'Compte à rebours',
    row: 'Compte à rebours sur l’écran verrouillé',
    auto: 'Le lancer chaque soir',
    note: {
      ios: 'Il apparaît une heure avant l’heure dorée, là où vous êtes. Avant iOS 26, il ne démarre qu’à l’ouverture de Rimlight.',
      android: 'Il apparaît en notification une heure avant l’heure dorée, là où vous êtes.',
    },
  },
  ask: {
    title: {
      ios: 'Demandez à Siri',
      android: 'Poser une question',
    },
    note: {
      ios: 'Touchez une phrase pour entendre sa réponse. Dans Raccourcis, chacune peut viser un Spot.',
      android:
        'Appuyez longuement sur l’icône de Rimlight, choisissez Poser une question et parlez. Ajoutez «\u00a0à\u00a0» et le nom d’un Spot pour l’interroger. Avec l’Assistant Google, dites «\u00a0ouvre coucher du soleil sur Rimlight\u00a0». Touchez une phrase pour entendre sa réponse.',
    },
    quoted: '«\u00a0{{phrase}}\u00a0»',
  },
  phrases: {
    ios: {
      sunset: 'À quelle heure se couche le soleil dans Rimlight',
      sunrise: 'À quelle heure se lève le soleil dans Rimlight',
      goldenHour: 'Quand est l’heure dorée dans Rimlight',
      untilSunset: 'Combien de temps avant le coucher du soleil dans Rimlight',
      untilGoldenHour: 'Combien de temps avant l’heure dorée dans Rimlight',
      skyTonight: 'Comment sera le ciel ce soir dans Rimlight',
      skyMorning: 'Comment sera le ciel demain matin dans Rimlight',
      bestSpot: 'Quel est le meilleur Spot ce soir dans Rimlight',
      countdown: 'Lance le compte à rebours dans Rimlight',
    },
    android: {
      sunset: 'Quand se couche le soleil\u00a0?',
      sunrise: 'Quand se lève le soleil\u00a0?',
      goldenHour: 'Quand est l’heure dorée\u00a0?',
      untilSunset: 'Combien de temps avant le coucher du soleil\u00a0?',
      untilGoldenHour: 'Combien de temps avant l’heure dorée\u00a0?',
      skyTonight: 'Comment sera le ciel ce soir\u00a0?',
      skyMorning: 'Comment sera le ciel demain matin\u00a0?',
      bestSpot: 'Quel est le meilleur Spot ce soir\u00a0?',
      countdown: 'Lance le compte à rebours',
    },
  },
  names: {
    nextLight: 'Prochaine lumière',
    sky: 'Ciel',
    sunTracker: 'Course du soleil',
  },
  speak: 'Lire le bulletin à voix haute',
  stopSpeaking: 'Arrêter la lecture',
}
