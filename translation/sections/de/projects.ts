export default {
  empty: {
    title: 'Noch keine Aufnahmen',
    message:
      'Nimm deinen Bildschirm einmal auf und erhalte eine Anleitung, die Privates verbirgt.',
    privacyNote: 'Alles bleibt auf diesem Gerät',
    pendingTitle: 'Gleich geht’s zur ersten Anleitung',
    pendingMessage:
      'Importiere eine Aufnahme und Stepveil macht daraus Schritte.',
  },
  search: {
    placeholder: 'Titel und Schritte suchen',
    clear: 'Suche löschen',
    noResultsTitle: 'Keine passenden Projekte',
    noResultsMessage:
      'Kein Titel und kein Schritt enthält „{{query}}“. Prüfe die Schreibweise oder nimm weniger Wörter.',
    showAll: 'Alle Projekte anzeigen',
  },
  sort: {
    title: 'Projekte sortieren',
    orders: {
      newest: 'Neueste zuerst',
      oldest: 'Älteste zuerst',
      title: 'Titel, A bis Z',
      duration: 'Längste zuerst',
    },
  },
  status: {
    recording: 'Nimmt auf',
    importing: 'Wird importiert',
    processing: 'In Arbeit',
    ready: 'Fertig',
    failed: 'Fehlgeschlagen',
  },
  totals: {
    projects_one: '<figure>{{count, number}}</figure> Projekt',
    projects_other: '<figure>{{count, number}}</figure> Projekte',
    steps_one: '<figure>{{count, number}}</figure> Schritt',
    steps_other: '<figure>{{count, number}}</figure> Schritte',
    duration: '<figure>{{duration}}</figure> aufgenommen',
    size: '<figure>{{size}}</figure>\u00a0auf\u00a0diesem\u00a0Gerät',
  },
  import: {
    ready_one: 'Eine Aufnahme ist bereit zum Import',
    ready_other: '{{count}} Aufnahmen sind bereit zum Import',
    withNarration: 'mit Sprachkommentar',
    import: 'Importieren',
    importAll: 'Alle importieren',
    importing: 'Wird importiert …',
    done: 'Aufnahme importiert',
    failed: 'Der Import wurde nicht fertig',
    discard: 'Verwerfen',
    discardTitle: 'Diese Aufnahme verwerfen?',
    discardMessage:
      'Ihr Video wird von diesem Gerät gelöscht. Das lässt sich nicht rückgängig machen.',
  },
  interrupted: {
    title_one: 'Eine Aufnahme wurde unterbrochen',
    title_other: '{{count}} Aufnahmen wurden unterbrochen',
    message: 'Stepveil kann das Aufgenommene vielleicht reparieren.',
    openSettings: 'In Einstellungen reparieren',
  },
  unreadable: {
    title_one: 'Ein Projekt lässt sich nicht öffnen',
    title_other: '{{count}} Projekte lassen sich nicht öffnen',
    message:
      'Die gespeicherten Angaben sind beschädigt. Die Dateien bleiben, bis du sie löschst. Andere Projekte sind nicht betroffen.',
    deleteTitle_one: 'Beschädigtes Projekt löschen?',
    deleteTitle_other: '{{count}} beschädigte Projekte löschen?',
    deleteMessage_one:
      'Seine Aufnahme und Exporte werden gelöscht. Das lässt sich nicht rückgängig machen.',
    deleteMessage_other:
      'Ihre Aufnahmen und Exporte werden gelöscht. Das lässt sich nicht rückgängig machen.',
  },
};
