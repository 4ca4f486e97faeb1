export default {
  title: 'Anleitung',
  stepList: 'Schritte',
  storyboard: 'Storyboard',
  stepNumber: 'Schritt {{number}}',
  stepPosition: 'Schritt {{number}} von {{total}}',
  previousStep: 'Vorheriger Schritt',
  nextStep: 'Nächster Schritt',
  screenshot: 'Screenshot von Schritt {{number}}',
  viewScreenshot: 'Screenshot von Schritt {{number}} ansehen',
  actions: {
    add: 'Neuer Schritt',
    select: 'Auswählen',
    refine: 'Text verbessern',
    regenerate: 'Neu erstellen',
  },
  marks: {
    edited: 'Bearbeitet',
    trimmed: 'Gekürzt',
    unsaved: 'Ungesichert',
  },
  step: {
    titleLabel: 'Titel',
    instructionLabel: 'Anweisung',
    titlePlaceholder: 'Benenne diesen Schritt',
    instructionPlaceholder: 'Beschreibe, was hier zu tun ist',
    emptyTitle:
      'Gib einen Titel ein. Bis dahin behält der Schritt den bisherigen.',
    tooLong_one: 'Zu lang zum Speichern. Entferne {{count}} Zeichen.',
    tooLong_other: 'Zu lang zum Speichern. Entferne {{count}} Zeichen.',
    trimmedNotice:
      'Dieser Schritt liegt in einem gekürzten Teil der Aufnahme und fehlt deshalb in Exporten.',
    options: 'Schrittoptionen',
    moveEarlier: 'Nach vorn verschieben',
    moveLater: 'Nach hinten verschieben',
    moved: 'An Position {{number}} verschoben',
    delete: 'Schritt löschen',
  },
  deleted_one: 'Schritt gelöscht',
  deleted_other: '{{count}} Schritte gelöscht',
  unsaved: {
    title: 'Schritt {{number}} enthält ungesicherten Text',
    message:
      'Wenn du jetzt gehst, behält die Anleitung den zuletzt gespeicherten Text.',
    fixFirst:
      'Schritt {{number}} enthält ungesicherten Text. Korrigiere ihn zuerst.',
    showStep: 'Schritt zeigen',
    discard: 'Verwerfen und verlassen',
  },
  selection: {
    title: 'Schritte auswählen',
    count_one: '{{count}} ausgewählt',
    count_other: '{{count}} ausgewählt',
    cancel: 'Auswahl beenden',
    selectAll: 'Alle auswählen',
    deselectAll: 'Auswahl aufheben',
    hintTitle: 'Schritte verbinden oder löschen',
    hint: 'Wähle mindestens zwei Schritte aus, um sie hier verbunden zu sehen.',
  },
  merge: {
    action: 'Verbinden',
    actionWithCount: '{{count}} Schritte verbinden',
    preview: 'Nach dem Verbinden',
    done: '{{count}} Schritte verbunden',
  },
  progress: {
    refinement: 'Text wird verbessert',
    regeneration: 'Wird neu erstellt',
    update: 'Wird aktualisiert',
  },
  refine: {
    done_one: 'Text in {{count}} Schritt verbessert',
    done_other: 'Text in {{count}} Schritten verbessert',
    unchanged: 'Nichts zu ändern. Der Text ist bereits klar.',
  },
  regenerate: {
    title: 'Anleitung neu erstellen?',
    message: 'Alle Schritte werden durch neue aus der Aufnahme ersetzt.',
    messageWithEdits_one:
      'Dein bearbeiteter Schritt bleibt erhalten. Alle anderen werden durch neue aus der Aufnahme ersetzt.',
    messageWithEdits_other:
      'Deine {{count}} bearbeiteten Schritte bleiben erhalten. Alle anderen werden durch neue aus der Aufnahme ersetzt.',
    done: 'Anleitung neu erstellt',
    noSteps:
      'In dieser Aufnahme wurden keine Schritte gefunden. Füge sie selbst hinzu.',
  },
  frame: {
    addTitle: 'Schritt hinzufügen',
    change: 'Bild ändern',
    hint: 'Wähle das Bild für diesen Schritt.',
    confirm: 'Dieses Bild verwenden',
  },
  highlight: {
    title: 'Markierung',
    area: 'Markierter Bereich',
    move: 'Markierung ändern',
    add: 'Markieren',
    remove: 'Entfernen',
    removed: 'Markierung entfernt',
    moveHint:
      'Ziehe die Markierung zum Verschieben oder eine Ecke zum Anpassen.',
    drawHint:
      'Ziehe über das Bild, um das Wichtige in diesem Schritt zu markieren.',
  },
  preview: {
    open: 'Vorschau der Anleitung',
    title: 'Vorschau',
    document: 'HTML-Anleitung',
    loadingTitle: 'Vorschau wird erstellt',
    loadingMessage:
      'Du siehst die Anleitung so wie deine Leser, mit angewendeten Masken.',
    unreviewed_one:
      '{{count}} Vorschlag ist ungeprüft und deshalb noch nicht maskiert.',
    unreviewed_other:
      '{{count}} Vorschläge sind ungeprüft und deshalb noch nicht maskiert.',
    emptyTitle: 'Nichts für die Vorschau',
    emptyMessage:
      'Der exportierte Teil der Aufnahme hat keine Schritte. Füge einen hinzu oder ändere die Kürzung.',
  },
  empty: {
    title: 'Noch keine Schritte',
    message:
      'Füge einen Schritt aus einem beliebigen Bild hinzu oder lass Stepveil die Anleitung neu erstellen.',
  },
  notReady: {
    title: 'Anleitung wird erstellt',
    message: 'Schritte erscheinen hier, sobald die Aufnahme verarbeitet ist.',
    failedTitle: 'Die Anleitung wurde nicht erstellt',
  },
};
