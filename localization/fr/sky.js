export default {
  label: {
    poor: 'Médiocre',
    fair: 'Moyen',
    good: 'Beau',
    great: 'Superbe',
  },
  notYet: 'Pas encore disponible',
  spoken: 'Score du ciel {{score}}, {{label}}',
  answer: {
    yes: 'Ça vaut la sortie',
    no: 'Inutile de se déplacer',
    hidden: 'Sans doute masqué',
  },
  hiddenVerdict: '{{label}}, sans doute masqué',
  hidden: {
    lowCloud: 'Nuages bas',
    fog: 'Brouillard',
  },
  outing: {
    today: {
      am: 'Ce matin',
      pm: 'Ce soir',
    },
    tomorrow: {
      am: 'Demain matin',
      pm: 'Demain soir',
    },
  },
  reason: {
    canvas: 'Des nuages d’altitude pour prendre la couleur, et peu de nuages bas.',
    canvasWithGaps: 'Des nuages d’altitude pour prendre la couleur, malgré des nuages bas.',
    clean: 'Une lumière nette, mais peu de nuages d’altitude à colorer.',
    veiled: 'Beaucoup de nuages d’altitude, qui s’embraseront si le soleil passe dessous.',
    thick: 'Trop de nuages pour laisser passer la lumière.',
    bare: 'Trop peu de nuages d’altitude pour prendre la couleur.',
    blocked: 'Des nuages bas risquent de cacher le soleil à l’horizon.',
    haze: 'La brume va délaver les couleurs.',
    lowCloud: 'Des nuages bas masqueront sans doute le ciel.',
    fog: 'Le brouillard masquera sans doute le ciel.',
  },
  input: {
    highCloud: 'Hauts',
    midCloud: 'Moy.',
    lowCloud: 'Bas',
    visibilityM: 'Visibilité',
    humidity: 'Humidité',
  },
}
