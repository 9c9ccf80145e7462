export default {
  title: 'Partager',
  export: 'Partager la carte',
  failed: 'Impossible de créer la carte. Libérez de l’espace sur votre téléphone et réessayez.',
  preview: 'Aperçu de la carte',
  withPhoto: 'Photo',
  skyScore: 'Score du ciel',
  side: 'Lever ou coucher',
  templates: {
    title: 'Style',
    horizon: 'Horizon',
    arc: 'Arc solaire',
    print: 'Tirage',
  },
  shapes: {
    title: 'Format',
    story: 'Story',
    square: 'Carré',
  },
}
