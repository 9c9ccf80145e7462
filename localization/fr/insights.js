export default {
  title: 'Statistiques',
  lockedTitle: 'Statistiques, avec Premium',
  empty: {
    title: 'Rien à compter pour l’instant',
    message:
      'Ajoutez une photo pour voir vos mois les plus actifs, vos lieux favoris et la justesse des prévisions.',
  },
  entries: 'Entrées',
  averageRating: 'Note moyenne',
  months: {
    title: 'Entrées par mois',
    earlier: 'Mois précédents',
    later: 'Mois suivants',
  },
  places: 'Lieux les plus fréquents',
  forecast: {
    title: 'Vos notes face aux prévisions',
    axes: 'Étoiles selon le score du ciel. Plus le point est gros, plus il y a de photos.',
    chart: 'Graphique de vos notes selon le score du ciel, pour {{photos}}',
    hidden: 'Un anneau indique un ciel annoncé masqué par les nuages bas ou le brouillard.',
    averages: 'Votre note moyenne selon la prévision',
    none: 'Aucune de vos entrées n’a encore de score. Les photos récentes en reçoivent un quand vous êtes en ligne.',
  },
}
