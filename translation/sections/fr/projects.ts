export default {
  empty: {
    title: 'Aucun enregistrement',
    message:
      'Enregistrez votre écran une fois et obtenez un guide pas à pas qui masque vos informations privées.',
    privacyNote: 'Tout reste sur cet appareil',
    pendingTitle: 'Votre premier guide est à portée de main',
    pendingMessage:
      'Importez un enregistrement et Stepveil le transforme en étapes.',
  },
  search: {
    placeholder: 'Rechercher titres et étapes',
    clear: 'Effacer la recherche',
    noResultsTitle: 'Aucun projet correspondant',
    noResultsMessage:
      'Aucun titre ni aucune étape ne contient «\u00a0{{query}}\u00a0». Vérifiez l’orthographe ou essayez moins de mots.',
    showAll: 'Afficher tous les projets',
  },
  sort: {
    title: 'Trier les projets',
    orders: {
      newest: 'Plus récents d’abord',
      oldest: 'Plus anciens d’abord',
      title: 'Titre, de A à Z',
      duration: 'Plus longs d’abord',
    },
  },
  status: {
    recording: 'Enregistrement',
    importing: 'Importation',
    processing: 'Traitement',
    ready: 'Prêt',
    failed: 'Échec',
  },
  totals: {
    projects_one: '<figure>{{count, number}}</figure> projet',
    projects_other: '<figure>{{count, number}}</figure> projets',
    steps_one: '<figure>{{count, number}}</figure> étape',
    steps_other: '<figure>{{count, number}}</figure> étapes',
    duration: '<figure>{{duration}}</figure> de vidéo',
    size: '<figure>{{size}}</figure>\u00a0sur\u00a0cet\u00a0appareil',
  },
  import: {
    ready_one: 'Un enregistrement est prêt à importer',
    ready_other: '{{count}} enregistrements sont prêts à importer',
    withNarration: 'avec narration',
    import: 'Importer',
    importAll: 'Tout importer',
    importing: 'Importation…',
    done: 'Enregistrement importé',
    failed: 'L’importation n’a pas abouti',
    discard: 'Supprimer',
    discardTitle: 'Supprimer cet enregistrement\u00a0?',
    discardMessage:
      'Sa vidéo sera supprimée de cet appareil. Cette action est définitive.',
  },
  interrupted: {
    title_one: 'Un enregistrement a été interrompu',
    title_other: '{{count}} enregistrements ont été interrompus',
    message: 'Stepveil pourra peut-être réparer ce qui a été enregistré.',
    openSettings: 'Réparer dans Réglages',
  },
  unreadable: {
    title_one: 'Un projet ne peut pas être ouvert',
    title_other: '{{count}} projets ne peuvent pas être ouverts',
    message:
      'Les données enregistrées sont endommagées. Les fichiers sont conservés jusqu’à leur suppression et vos autres projets sont intacts.',
    deleteTitle_one: 'Supprimer le projet endommagé\u00a0?',
    deleteTitle_other: 'Supprimer {{count}} projets endommagés\u00a0?',
    deleteMessage_one:
      'Son enregistrement et ses exports seront supprimés. Cette action est définitive.',
    deleteMessage_other:
      'Leurs enregistrements et exports seront supprimés. Cette action est définitive.',
  },
};
