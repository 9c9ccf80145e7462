import countries from './countries.js'

export default {
  title: 'Recherche',
  prompt: 'Chercher un lieu, des coordonnées',
  placeholder: 'Nom ou coordonnées',
  clear: 'Effacer la recherche',
  loading: 'Recherche en cours',
  recent: 'Récents',
  clearRecent: 'Effacer les lieux récents',
  results: 'Autres lieux',
  coordinates: 'Coordonnées',
  save: 'Enregistrer {{name}} comme Spot',
  unsave: 'Retirer {{name}} de vos Spots',
  start: {
    title: 'Partout sur Terre',
    message: 'Tapez une ville, un sommet ou un lac, ou collez des coordonnées ou un lien de carte.',
  },
  noMatch: {
    title: 'Aucun lieu de ce nom',
    message: 'Vérifiez l’orthographe, essayez la ville voisine ou collez ses coordonnées.',
  },
  offline:
    'La recherche par nom demande une connexion. Vos Spots, les lieux récents et les coordonnées s’en passent.',
  problem: {
    incomplete:
      'Il manque une coordonnée. Indiquez la latitude, puis la longitude\u00a0: 48,86\u00a0; 2,35',
    unreadable:
      'Ces coordonnées sont illisibles. Essayez 48,86\u00a0; 2,35 ou 48°51′24″N 2°21′08″E',
    ambiguous:
      'Ces nombres se lisent de plusieurs façons. Séparez la latitude et la longitude par un point-virgule.',
    latRange: 'La latitude vient en premier et doit être comprise entre −90 et 90.',
    lonRange: 'La longitude doit être comprise entre −180 et 180.',
    link: 'Ce lien ne contient pas de coordonnées. Ouvrez-le, puis copiez les coordonnées ou le lien complet.',
    tooLong: 'Une recherche compte au plus {{most}} caractères.',
  },
  moveAlerts: {
    title_one: 'Déplacer votre alerte vers {{to}}\u00a0?',
    title_other: 'Déplacer vos {{count}} alertes vers {{to}}\u00a0?',
    message:
      'Sans votre position, les alertes et les widgets réglés sur Ici suivent le lieu recherché. Lieu actuel\u00a0: {{from}}.',
    confirm: 'Déplacer',
    cancel: 'Juste regarder',
  },
  kind: {
    peak: 'Sommet',
    lake: 'Lac',
    island: 'Île',
    beach: 'Plage',
    park: 'Parc',
    landmark: 'Site',
  },
  countries,
}
