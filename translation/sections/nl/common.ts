export default {
  back: 'Terug',
  cancel: 'Annuleren',
  close: 'Sluiten',
  closeSheet: 'Venster sluiten',
  delete: 'Verwijderen',
  done: 'Gereed',
  open: 'Openen',
  retry: 'Opnieuw',
  undo: 'Ongedaan maken',
  loading: 'Laden',
  today: 'Vandaag',
  yesterday: 'Gisteren',
  decrease: '{{label}} verlagen',
  increase: '{{label}} verhogen',
  stepCount_one: '{{count}} stap',
  stepCount_other: '{{count}} stappen',
  reviewCount: '{{count}} te controleren',
  detectionWarning: 'De detectie kan iets missen. Controleer voordat je deelt.',
  backToProject: 'Terug naar project',
  backToProjects: 'Terug naar Projecten',
  startFailed: 'Stepveil kon niet starten',
  tabs: {
    projects: 'Projecten',
    record: 'Opnemen',
    settings: 'Instellingen',
  },
  crash: {
    title: 'Dit scherm werkt niet meer',
    message:
      'Je opnamen en wijzigingen zijn bewaard. Ga terug naar je projecten en probeer het opnieuw.',
  },
  projectDeleted: {
    title: 'Dit project is verwijderd',
    message:
      'De opname, handleiding en exports staan niet meer op dit apparaat.',
  },
  deleteProject: {
    title: '‘{{title}}’ verwijderen?',
    message:
      'De opname, de handleiding en alle exports worden verwijderd. Je kunt dit niet ongedaan maken.',
  },
};
