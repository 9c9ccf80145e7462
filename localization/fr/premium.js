export default {
  title: 'Premium',
  discover: 'Passer à Premium',
  summary: 'La semaine, les widgets, les ombres et plus encore',
  alsoIncluded: 'Aussi dans Premium',
  features: {
    week: {
      name: 'Semaine',
      promise: 'Sachez quel jour sortir',
      detail: 'Sept matins et sept soirs notés, pour un lieu ou pour tous vos Spots.',
    },
    widgets: {
      name: 'Widgets',
      promise: 'La lumière en un coup d’œil',
      detail:
        'Le compte à rebours et le score sur l’écran d’accueil, l’écran verrouillé et dans les commandes.',
    },
    shadowMap: {
      name: 'Carte des ombres',
      promise: 'Voyez quelles rues sont au soleil',
      detail: 'L’ombre et la lumière entre les bâtiments, à toute heure et à toute date.',
    },
    sunPath: {
      name: 'Course du soleil',
      promise: 'Voyez où sera le soleil',
      detail: 'Sa course et son heure dorée, tracées sur l’image de votre caméra.',
    },
    spots: {
      name: 'Plus de Spots',
      promise: 'Gardez tous vos lieux favoris',
      detail: 'Enregistrez jusqu’à {{most}} Spots. Les {{free}} premiers sont gratuits.',
    },
    minScore: {
      name: 'Score minimum',
      promise: 'Une alerte pour les beaux ciels seulement',
      detail: 'L’alerte reste muette tant que le ciel n’atteint pas le score choisi.',
    },
    insights: {
      name: 'Statistiques',
      promise: 'Apprenez de vos couchers de soleil',
      detail: 'Vos mois, vos lieux favoris et vos notes face aux prévisions.',
    },
  },
  sampleSpots: { lighthouse: 'Le phare', ridge: 'Crête ouest', harbour: 'Vieux port' },
  plan: 'Formule',
  plans: {
    monthly: { name: 'Mensuel', period: 'par mois' },
    yearly: { name: 'Annuel', period: 'par an' },
    lifetime: { name: 'À vie', period: 'une fois' },
  },
  saving: '−{{percent}}',
  buy: 'Débloquer Premium',
  loading: 'Chargement des prix',
  noPrices: 'La boutique est injoignable\u00a0: impossible d’afficher les prix.',
  unavailable:
    'Les achats ne sont pas disponibles sur ce téléphone. Tout ce qui est gratuit fonctionne.',
  refused: 'L’achat n’a pas abouti. Vérifiez votre connexion et votre moyen de paiement.',
  pending: 'L’achat attend une autorisation. Premium s’activera dès qu’elle sera donnée.',
  renewal:
    'Un abonnement mensuel ou annuel se renouvelle automatiquement, sauf si vous le résiliez dans votre compte App Store au moins un jour avant son terme. Si Premium prend fin, rien de ce que vous avez enregistré n’est supprimé.',
  terms: 'Conditions d’utilisation',
  restore: 'Restaurer les achats',
  restoreShort: 'Restaurer',
  restored: 'Votre achat est restauré.',
  nothingToRestore: 'Ce compte n’a aucun achat à restaurer.',
  restoreFailed: 'Vos achats n’ont pas pu être restaurés.',
  isOn: 'Premium est activé',
  forGood: 'À vous pour toujours',
  paidUntil: '{{plan}}, réglé jusqu’au {{date}}',
  manage: 'Gérer l’abonnement',
}
