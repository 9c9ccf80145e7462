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
  about: {
    title: 'À propos',
    version: 'Version {{version}}',
    summary:
      'Les heures du soleil sont calculées sur votre téléphone, sans réseau. La note du ciel vient des prévisions de nuages, de visibilité et d’humidité.',
    data: 'Sources des données',
    creditsFailed: 'Les sources de la météo, des lieux et du relief nécessitent une connexion.',
    subject: {
      weather: 'Météo',
      places: 'Recherche de lieux',
      terrain: 'Relief',
      streets: 'Rues et bâtiments',
      worldMap: 'Carte du monde',
      mapTowns: 'Villes de la carte',
      timeZones: 'Limites des fuseaux horaires',
    },
  },
}
