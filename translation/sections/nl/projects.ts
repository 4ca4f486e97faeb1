export default {
  empty: {
    title: 'Nog geen opnamen',
    message:
      'Neem je scherm één keer op en krijg een stapsgewijze handleiding met verborgen privégegevens.',
    privacyNote: 'Alles blijft op dit apparaat',
    pendingTitle: 'Nog één tik tot je eerste handleiding',
    pendingMessage: 'Importeer een opname en Stepveil maakt er stappen van.',
  },
  search: {
    placeholder: 'Zoek in titels en stappen',
    clear: 'Zoekopdracht wissen',
    noResultsTitle: 'Geen projecten gevonden',
    noResultsMessage:
      'Geen titel of stap bevat ‘{{query}}’. Controleer de spelling of gebruik minder woorden.',
    showAll: 'Alle projecten tonen',
  },
  sort: {
    title: 'Projecten sorteren',
    orders: {
      newest: 'Nieuwste eerst',
      oldest: 'Oudste eerst',
      title: 'Titel, A tot Z',
      duration: 'Langste eerst',
    },
  },
  status: {
    recording: 'Neemt op',
    importing: 'Importeren',
    processing: 'Verwerken',
    ready: 'Klaar',
    failed: 'Mislukt',
  },
  totals: {
    projects_one: '<figure>{{count, number}}</figure> project',
    projects_other: '<figure>{{count, number}}</figure> projecten',
    steps_one: '<figure>{{count, number}}</figure> stap',
    steps_other: '<figure>{{count, number}}</figure> stappen',
    duration: '<figure>{{duration}}</figure> opgenomen',
    size: '<figure>{{size}}</figure>\u00a0op\u00a0dit\u00a0apparaat',
  },
  import: {
    ready_one: 'Er staat een opname klaar voor import',
    ready_other: 'Er staan {{count}} opnamen klaar voor import',
    withNarration: 'met gesproken uitleg',
    import: 'Importeren',
    importAll: 'Alles importeren',
    importing: 'Bezig met importeren…',
    done: 'Opname geïmporteerd',
    failed: 'De import is niet voltooid',
    discard: 'Weggooien',
    discardTitle: 'Deze opname weggooien?',
    discardMessage:
      'De video wordt van dit apparaat verwijderd. Je kunt dit niet ongedaan maken.',
  },
  interrupted: {
    title_one: 'Er is een opname onderbroken',
    title_other: 'Er zijn {{count}} opnamen onderbroken',
    message: 'Stepveil kan het opgenomen deel mogelijk herstellen.',
    openSettings: 'Herstellen in Instellingen',
  },
  unreadable: {
    title_one: 'Een project kan niet worden geopend',
    title_other: '{{count}} projecten kunnen niet worden geopend',
    message:
      'De bewaarde gegevens zijn beschadigd. De bestanden blijven tot je ze verwijdert en je andere projecten zijn in orde.',
    deleteTitle_one: 'Beschadigd project verwijderen?',
    deleteTitle_other: '{{count}} beschadigde projecten verwijderen?',
    deleteMessage_one:
      'De opname en exports worden verwijderd. Je kunt dit niet ongedaan maken.',
    deleteMessage_other:
      'De opnamen en exports worden verwijderd. Je kunt dit niet ongedaan maken.',
  },
};
