export default {
  defaultsHeading: 'Par défaut',
  language: 'Langue des guides',
  videoShape: 'Format vidéo',
  videoFormats: {
    mp4Landscape: 'Paysage',
    mp4Portrait: 'Portrait',
    mp4Square: 'Carré',
  },
  refineWording: 'Améliorer la formulation',
  refineWordingDetail: 'Utilise le modèle de langage de cet appareil',
  storage: {
    heading: 'Stockage',
    used: '{{size}} utilisés',
    measuring: 'Calcul…',
    failed: 'Le stockage n’a pas pu être calculé',
    videoBytes: 'Vidéos',
    exportBytes: 'Exports',
    imageBytes: 'Images',
  },
  interrupted: {
    title: 'Enregistrement interrompu',
    message:
      'Il s’est arrêté avant la fin de sa sauvegarde. La réparation conserve la partie lisible.',
    unreadable:
      'Aucune partie n’est lisible\u00a0: il est irréparable. Supprimez-le pour libérer de l’espace.',
    repair: 'Réparer',
    repaired: 'Réparé et prêt à importer',
    show: 'Afficher',
    deleteTitle: 'Supprimer cet enregistrement\u00a0?',
  },
  aboutHeading: 'À propos de Stepveil {{appVersion}}',
  deleteAll: {
    button: 'Supprimer toutes les données',
    title: 'Supprimer toutes les données\u00a0?',
    message:
      'Tous les enregistrements, guides et exports de Stepveil seront supprimés et vos réglages réinitialisés. Les fichiers partagés ou enregistrés ailleurs y restent. Cette action est définitive.',
    confirm: 'Tout supprimer',
    done: 'Toutes les données sont supprimées',
  },
  licenses: {
    title: 'Licences open source',
    introduction:
      'Stepveil repose sur ces logiciels. Merci à celles et ceux qui les ont créés.',
  },
  privacy: {
    title: 'Confidentialité',
    heading: 'Comment vos données restent privées',
    storage: {
      title: 'Uniquement sur cet appareil',
      message:
        'Enregistrements, transcriptions, guides et exports restent dans Stepveil. Ils sont exclus des sauvegardes\u00a0: exportez ce que vous voulez garder.',
    },
    network: {
      title: 'Ni compte ni suivi',
      message:
        'Stepveil n’a ni publicité ni mesure d’audience, n’envoie rien et fonctionne hors ligne.',
    },
    analysis: {
      title: 'Analyse sur l’appareil',
      message:
        'La voix, le texte à l’écran et la formulation sont traités par votre appareil.',
    },
    masks: {
      title: 'Les masques protègent vos exports',
      message:
        'Les masques acceptés sont incrustés dans les vidéos et images exportées. L’enregistrement d’origine n’est jamais modifié.',
    },
    sharing: {
      title: 'Vous décidez quoi partager',
      message:
        'Un fichier ne quitte Stepveil que si vous le partagez ou l’enregistrez.',
    },
    limits:
      'Stepveil recherche les e-mails, numéros de téléphone et de carte, IBAN et longs jetons. Masquez vous-même noms, adresses et visages.',
  },
};
