export default {
  title: 'Export',
  video: 'Video',
  documents: 'Dokumente',
  preview: 'Vorschau',
  export: 'Exportieren',
  exportCount_one: 'Exportieren ({{count}})',
  exportCount_other: 'Exportieren ({{count}})',
  chooseFormat: 'Format wählen',
  failureCount_one: '{{count}} Export ist fehlgeschlagen',
  failureCount_other: '{{count}} Exporte sind fehlgeschlagen',
  trimmed:
    'Die Aufnahme ist gekürzt. Exporte enthalten nur {{start}} bis {{end}}.',
  formats: {
    mp4Landscape: 'Video (quer)',
    mp4Portrait: 'Video (hoch)',
    mp4Square: 'Video (Quadrat)',
    html: 'Anleitung (HTML)',
    pdf: 'Handbuch (PDF)',
    markdown: 'Markdown',
    screenshots: 'Screenshots',
    zip: 'Supportpaket (ZIP)',
  },
  noSteps: {
    title: 'Dokumente brauchen mindestens einen Schritt',
    message:
      'Füge der Anleitung einen hinzu. Videos und das Supportpaket gehen auch ohne.',
    trimmedMessage:
      'Durch das Kürzen entfallen alle Schritte. Behalte mehr von der Aufnahme oder füge einen Schritt hinzu.',
    openGuide: 'Anleitung öffnen',
  },
  masks: {
    title: 'Masken anwenden',
    off: 'Private Angaben bleiben sichtbar',
    offMessage:
      'Ohne Masken zeigen Videos und Bilder den ganzen Bildschirminhalt, und nichts Gesprochenes wird stummgeschaltet. Texte werden weiterhin geschwärzt.',
  },
  sound: {
    title: 'Mit Ton',
    unavailable: 'Diese Aufnahme hat keinen Ton',
    removed: 'Videos bleiben stumm',
    unchecked: 'Nicht auf private Angaben geprüft',
    redacted: 'Erkannte private Angaben sind stumm',
    unchanged: 'Genau wie aufgenommen',
  },
  report: {
    optional: 'Optional',
    added: 'Hinzugefügt',
    formats: 'für Markdown und ZIP',
    explanation:
      'Dieser Text steht mit Gerätemodell und Systemversion am Anfang des Markdown-Berichts, auch im Supportpaket. Erkannte private Angaben werden geschwärzt.',
    placeholders: {
      actualBehavior:
        'Zum Beispiel: Die App hing, als ich auf „Speichern“ tippte.',
      expectedBehavior: 'Zum Beispiel: Meine Änderungen werden gespeichert.',
    },
    tooLong: 'Zu lang zum Speichern. Verwende höchstens {{limit}} Zeichen.',
    discardTitle: 'Letzte Änderungen verwerfen?',
    discardMessage:
      'Sie konnten nicht gespeichert werden. Der Bericht behält den zuvor gespeicherten Text.',
    discard: 'Verwerfen',
  },
  unreviewed: {
    title_one: '{{count}} Vorschlag ist nicht geprüft',
    title_other: '{{count}} Vorschläge sind nicht geprüft',
    message:
      'Stepveil hat Angaben gefunden, die privat wirken. Sie bleiben sichtbar, wenn du sie nicht verdeckst.',
    corruptMessage:
      'Eine unlesbare Maske verdeckt nichts. Prüfe das Video und ergänze fehlende Bereiche.',
    hideAll: 'Alle verdecken und exportieren',
    review: 'Prüfen',
    keepVisible: 'Unverdeckt exportieren',
  },
  narration: {
    title: 'Der Sprachkommentar wurde nicht geprüft',
    message:
      'Er konnte nicht transkribiert werden. Stepveil kann gesprochene private Angaben daher nicht stummschalten.',
    remove: 'Ton entfernen',
    keep: 'Ton behalten',
  },
  progress: {
    label: 'Exportfortschritt',
    queued: 'Wartet',
    running: 'Wird exportiert\u00a0…',
    position: 'Export {{number}} von {{total}}',
  },
  past: {
    title: 'Bisherige Exporte',
    masked: 'maskiert',
    share: 'Teilen',
    save: 'In Ordner speichern',
    saveAsZip: 'Als eine ZIP-Datei',
    saved: 'Kopie gespeichert',
    shareItem: '{{name}} teilen',
    retryItem: '{{name}} wiederholen',
    deleteItem: '{{name}} löschen',
    itemOptions: '{{name}} speichern oder löschen',
    shareAnyway: 'Trotzdem teilen',
    saveAnyway: 'Trotzdem speichern',
    deleteTitle: 'Diesen Export löschen?',
    deleteMessage:
      'Dein Projekt bleibt erhalten, ebenso bereits geteilte oder gespeicherte Kopien.',
  },
  outdated: {
    title: 'Vor der Änderung der Masken erstellt',
    message:
      'Dieser Export zeigt vielleicht Angaben, die du inzwischen verdeckt hast. Exportiere erneut, um die aktuellen Masken zu verwenden.',
    exportAgain: 'Erneut exportieren',
  },
  unmasked: {
    label: 'Ohne Masken',
    title: 'Bei diesem Export waren die Masken aus',
    message:
      'Wer ihn öffnet, sieht alles, was auf dem Bildschirm war, auch private Angaben.',
    exportAgain: 'Mit Masken exportieren',
    retry: 'Ohne Masken exportieren',
  },
};
