export default {
  title: 'Réglages',
  display: 'Affichage',
  clock: 'Heure',
  clock12: '12 h',
  clock24: '24 h',
  units: 'Unités',
  metric: 'km',
  imperial: 'miles',
  language: 'Langue',
  phoneLanguage: 'Comme le téléphone',
  privacy: {
    title: 'Confidentialité',
    position: {
      name: 'Lieux',
      text: 'Le serveur de Rimlight reçoit vos recherches, et des positions à un kilomètre près pour la météo. Seuls l’horizon et le plan des rues demandent l’endroit exact. Rien de cela n’est lié à un compte.',
    },
    journal: {
      name: 'Journal',
      text: 'Il reste sur ce téléphone, sauf si vous vous connectez pour le synchroniser. Le serveur garde alors votre adresse e-mail, vos entrées et vos photos jusqu’à la suppression du compte. Dans tous les cas, la date d’une photo et sa position à un kilomètre près sont envoyées pour la nommer et la noter.',
    },
    tracking: {
      name: 'Aucun pistage',
      text: 'Ni publicité ni mesure d’audience.',
    },
  },
  about: {
    title: 'À propos',
    version: 'Version {{version}}',
    summary:
      'Les heures du soleil sont calculées sur votre téléphone, sans réseau. Le score du ciel vient des prévisions de nuages, de visibilité et d’humidité.',
    data: 'Sources des données',
    creditsFailed: 'Les sources de la météo, des lieux et du relief nécessitent une connexion.',
    subject: {
      weather: 'Météo',
      places: 'Recherche de lieux',
      terrain: 'Relief',
      streets: 'Rues et bâtiments',
      worldMap: 'Carte du monde',
      mapTowns: 'Villes de la carte',
      countries: 'Noms des pays',
      timeZones: 'Limites des fuseaux horaires',
    },
  },
}
