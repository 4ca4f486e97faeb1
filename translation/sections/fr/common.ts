export default {
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  closeSheet: 'Fermer le panneau',
  delete: 'Supprimer',
  done: 'Terminé',
  open: 'Ouvrir',
  retry: 'Réessayer',
  undo: 'Annuler',
  loading: 'Chargement',
  today: 'Aujourd’hui',
  yesterday: 'Hier',
  decrease: 'Diminuer {{label}}',
  increase: 'Augmenter {{label}}',
  stepCount_one: '{{count}} étape',
  stepCount_other: '{{count}} étapes',
  reviewCount: '{{count}} à vérifier',
  detectionWarning:
    'La détection peut omettre des éléments. Vérifiez avant de partager.',
  backToProject: 'Retour au projet',
  backToProjects: 'Retour aux projets',
  startFailed: 'Stepveil n’a pas pu démarrer',
  tabs: {
    projects: 'Projets',
    record: 'Enregistrer',
    settings: 'Réglages',
  },
  crash: {
    title: 'Cet écran a cessé de fonctionner',
    message:
      'Vos enregistrements et modifications sont conservés. Revenez à vos projets et réessayez.',
  },
  projectDeleted: {
    title: 'Ce projet a été supprimé',
    message:
      'Son enregistrement, son guide et ses exports ne sont plus sur cet appareil.',
  },
  deleteProject: {
    title: 'Supprimer «\u00a0{{title}}\u00a0»\u00a0?',
    message:
      'L’enregistrement, son guide et tous ses exports seront supprimés. Cette action est définitive.',
  },
};
