import type en from './en';

export default {
  common: {
    back: 'Zurück',
    cancel: 'Abbrechen',
    close: 'Schließen',
    closeSheet: 'Fenster schließen',
    delete: 'Löschen',
    done: 'Fertig',
    open: 'Öffnen',
    retry: 'Wiederholen',
    undo: 'Rückgängig',
    loading: 'Wird geladen',
    today: 'Heute',
    yesterday: 'Gestern',
    decrease: '{{label}} verringern',
    increase: '{{label}} erhöhen',
    stepCount_one: '{{count}} Schritt',
    stepCount_other: '{{count}} Schritte',
    reviewCount: '{{count}} zu prüfen',
    detectionWarning:
      'Die Erkennung kann etwas übersehen. Prüfe vor dem Teilen.',
    backToProject: 'Zurück zum Projekt',
    backToProjects: 'Zurück zu den Projekten',
    startFailed: 'Stepveil konnte nicht starten',
    tabs: {
      projects: 'Projekte',
      record: 'Aufnehmen',
      settings: 'Einstellungen',
    },
    crash: {
      title: 'Diese Ansicht funktioniert nicht mehr',
      message:
        'Deine Aufnahmen und Änderungen sind gespeichert. Geh zurück zu deinen Projekten und versuch es erneut.',
    },
    projectDeleted: {
      title: 'Dieses Projekt wurde gelöscht',
      message:
        'Aufnahme, Anleitung und Exporte sind nicht mehr auf diesem Gerät.',
    },
    deleteProject: {
      title: '„{{title}}“ löschen?',
      message:
        'Die Aufnahme, ihre Anleitung und alle Exporte werden gelöscht. Das lässt sich nicht rückgängig machen.',
    },
  },
  errors: {
    'app/unknown': {
      title: 'Etwas ist schiefgelaufen',
      remedy:
        'Versuch es erneut. Passiert es wieder, schließe Stepveil und öffne es neu.',
    },
    'capture/busy': {
      title: 'Eine Aufnahme läuft',
      remedy: 'Beende sie zuerst und versuch es dann erneut.',
    },
    'capture/declined': {
      title: 'Die Bildschirmaufnahme wurde nicht erlaubt',
      remedy: 'Starte erneut und erlaube sie, wenn dein Gerät fragt.',
    },
    'capture/failed': {
      title: 'Der Bildschirm konnte nicht aufgenommen werden',
      remedy: 'Beende Anrufe und Bildschirmfreigaben und versuch es erneut.',
    },
    'capture/no-video': {
      title: 'Es wurde nichts aufgenommen',
      remedy: 'Nimm erneut auf und warte vor dem Stoppen ein paar Sekunden.',
    },
    'capture/unavailable': {
      title: 'Die Bildschirmaufnahme ist nicht verfügbar',
      remedy: 'Die Prüfungen unter „Aufnehmen“ zeigen, was zu tun ist.',
    },
    'export/failed': {
      title: 'Der Export wurde nicht fertig',
      remedy: 'Dein Projekt ist unverändert. Versuch es erneut.',
    },
    'export/file-missing': {
      title: 'Die exportierte Datei fehlt',
      remedy: 'Exportiere sie erneut.',
    },
    'export/no-steps': {
      title: 'Die Anleitung hat keine Schritte',
      remedy: 'Füge einen Schritt hinzu oder exportiere ein Video.',
    },
    'export/not-ready': {
      title: 'Dieses Projekt ist noch nicht bereit für den Export',
      remedy: 'Warte, bis es auf private Angaben geprüft wurde.',
    },
    'export/storage-full': {
      title: 'Nicht genug freier Speicher',
      remedy: 'Lösche alte Exporte oder Projekte und exportiere erneut.',
    },
    'export/unreviewed': {
      title: 'Einige Vorschläge sind nicht geprüft',
      remedy: 'Nimm sie an oder lehne sie ab und exportiere erneut.',
    },
    'guide/merge-too-long': {
      title: 'Diese Schritte sind zum Verbinden zu lang',
      remedy: 'Kürze ihre Anweisungen oder wähle weniger Schritte aus.',
    },
    'inbox/unavailable': {
      title: 'Aufnahmen anderer Apps sind nicht lesbar',
      remedy:
        'Es wurde nichts gelöscht. Versuch es erneut oder starte dein Gerät neu.',
    },
    'input/invalid': {
      title: 'Diese Änderung lässt sich nicht speichern',
      remedy: 'Prüfe deine Eingabe und versuch es erneut.',
    },
    'job/cancelled': {
      title: 'Abgebrochen',
      remedy: 'Du kannst jederzeit neu starten.',
    },
    'job/interrupted': {
      title: 'Stepveil wurde unterbrochen',
      remedy: 'Versuch es erneut und lass die App bis zum Ende geöffnet.',
    },
    'recognition/failed': {
      title: 'Der Text auf dem Bildschirm war nicht lesbar',
      remedy: 'Deine Aufnahme bleibt erhalten. Versuch es erneut.',
    },
    'share/failed': {
      title: 'Die Datei konnte nicht geteilt werden',
      remedy:
        'Versuch es erneut oder wähle eine andere App oder einen anderen Ort.',
    },
    'storage/full': {
      title: 'Der Speicher deines Geräts ist voll',
      remedy: 'Gib Speicher frei und versuch es erneut.',
    },
    'storage/newer-version': {
      title: 'Deine Projekte brauchen ein neueres Stepveil',
      remedy:
        'Sie stammen aus einer späteren Version und wurden nicht verändert. Aktualisiere die App, um sie zu öffnen.',
    },
    'storage/not-found': {
      title: 'Dieses Element gibt es nicht mehr',
      remedy: 'Geh zurück und wähle ein anderes.',
    },
    'storage/write-failed': {
      title: 'Stepveil konnte auf diesem Gerät nicht speichern',
      remedy: 'Prüfe den freien Speicher und versuch es erneut.',
    },
    'transcription/failed': {
      title: 'Der Sprachkommentar konnte nicht transkribiert werden',
      remedy: 'Deine Aufnahme bleibt erhalten. Versuch es erneut.',
    },
    'video/missing': {
      title: 'Das Video der Aufnahme fehlt',
      remedy:
        'Es ist nicht mehr auf diesem Gerät. Erstelle eine neue Aufnahme.',
    },
    'video/too-long': {
      title: 'Diese Aufnahme ist länger als 65 Minuten',
      remedy:
        'Sie bleibt erhalten, kann aber keine Anleitung werden. Nimm in kürzeren Teilen auf.',
    },
    'video/unreadable': {
      title: 'Dieses Video lässt sich nicht abspielen',
      remedy:
        'Die Datei ist vielleicht beschädigt. Versuch es erneut oder nimm neu auf.',
    },
    'wording/failed': {
      title: 'Der Text konnte nicht verbessert werden',
      remedy:
        'Deine Schritte sind unverändert. Versuch es erneut oder bearbeite sie selbst.',
    },
  },
  captureChecks: {
    deviceReady: 'Bereit zur Aufnahme',
    deviceUnsupported:
      'Dieses Gerät kann seinen Bildschirm nicht aufnehmen. Verwende ein Smartphone oder Tablet.',
    storageFree: '{{size}} frei',
    storageLow: 'Nur {{size}} frei. Eine lange Aufnahme kann vorzeitig enden.',
    storageFull: 'Nur {{size}} frei. Die Aufnahme braucht {{requiredSize}}.',
    microphoneOff: 'Sprachkommentar ist aus',
    microphoneGranted: 'Bereit für den Sprachkommentar',
    microphoneDenied: 'Nicht erlaubt. Aufnahme ohne Sprachkommentar.',
    photosGranted: 'Exporte können gesichert werden',
    photosRequestable: 'Fragt beim ersten Sichern eines Exports',
    photosDenied: 'Nicht erlaubt. Du kannst Exporte trotzdem teilen.',
    availability: {
      available: 'Verfügbar',
      restricted:
        'Auf diesem Gerät eingeschränkt. Erlaube Bildschirmaufnahmen in den Systemeinstellungen.',
      busy: 'Der Bildschirm wird bereits aufgenommen oder gespiegelt. Beende das zuerst.',
      broadcasting:
        'Stepveil nimmt gerade eine andere App auf. Beende zuerst diese Aufnahme.',
    },
  },
  notifications: {
    processingDone: 'Deine Anleitung ist fertig',
    processingFailed: 'Deine Anleitung konnte nicht erstellt werden',
    exportDone: 'Dein Export ist fertig',
    exportFailed: 'Dein Export wurde nicht abgeschlossen',
    channelName: 'Fertige Anleitungen und Exporte',
  },
  processing: {
    defaultProjectTitle: 'Bildschirmaufnahme',
    defaultStepTitle: 'Neuer Schritt',
  },
  projects: {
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
  },
  record: {
    checksHeading: 'Bevor du startest',
    checks: {
      device: 'Gerät',
      storage: 'Speicher',
      micPermission: 'Mikrofon',
      photoPermission: 'Fotos',
      replayKit: 'Aufnahme',
    },
    results: {
      pending: 'Wird geprüft',
      pass: 'In Ordnung',
      warn: 'Warnung',
      fail: 'Fehler',
    },
    remedies: {
      requestMicrophone: 'Erlauben',
      openSystemSettings: 'Ändern',
      manageStorage: 'Verwalten',
      checkAgain: 'Prüfen',
    },
    narrationHeading: 'Sprachkommentar',
    microphoneNarration: 'Mit Mikrofon kommentieren',
    transcriptionLanguage: 'Sprache des Transkripts',
    recordOtherApp: 'Andere App aufnehmen',
    recordInApp: 'In der App aufnehmen',
    stop: 'Stopp',
    stopRecording: 'Aufnahme stoppen',
    saving: 'Speichert …',
    active: {
      title: 'Aufnahme läuft',
      message:
        'Alles, was du in Stepveil tust, wird aufgenommen. Tippe auf „Stopp“, wenn du fertig bist.',
      withNarration: 'Mit Sprachkommentar',
      withoutNarration: 'Ohne Sprachkommentar',
    },
    broadcast: {
      title: 'Dein Bildschirm wird aufgenommen',
      message: 'Dazu gehören alle Apps, die du öffnest, und alle Mitteilungen.',
      question: 'Du nimmst eine andere App auf?',
      openApp: 'Öffne die App und geh die Schritte durch.',
      stopIos: 'Tippe zum Stoppen oben auf die rote Anzeige.',
      stopAndroid:
        'Nutze zum Stoppen die Benachrichtigung oder sperre den Bildschirm.',
      comeBack: 'Importiere die Aufnahme danach unter „Projekte“.',
      microphoneIos:
        'Tippe bei einer anderen App im Dialog zusätzlich auf „Mikrofon“.',
    },
    interrupted: {
      title: 'Deine letzte Aufnahme endete vorzeitig',
      saved: 'Alles bis dahin ist gespeichert.',
      reasons: {
        background: 'Du hast Stepveil verlassen.',
        interruption: 'Dein Gerät hat sie unterbrochen.',
        lowStorage: 'Der Speicher war fast voll.',
        lengthLimit: 'Sie hat die Grenze von 60 Minuten erreicht.',
      },
    },
  },
  settings: {
    defaultsHeading: 'Standardwerte',
    language: 'Sprache der Anleitung',
    videoShape: 'Videoformat',
    videoFormats: {
      mp4Landscape: 'Quer',
      mp4Portrait: 'Hoch',
      mp4Square: 'Quadrat',
    },
    refineWording: 'Text verbessern',
    refineWordingDetail: 'Nutzt das Sprachmodell dieses Geräts',
    storage: {
      heading: 'Speicher',
      used: '{{size}} belegt',
      measuring: 'Wird berechnet …',
      failed: 'Der Speicher ließ sich nicht berechnen',
      videoBytes: 'Videos',
      exportBytes: 'Exporte',
      imageBytes: 'Bilder',
    },
    interrupted: {
      title: 'Unterbrochene Aufnahme',
      message:
        'Sie endete, bevor sie ganz gespeichert war. Die Reparatur rettet den abspielbaren Teil.',
      unreadable:
        'Kein Teil lässt sich abspielen, daher ist keine Reparatur möglich. Lösche sie, um Speicher freizugeben.',
      repair: 'Reparieren',
      repaired: 'Repariert und bereit zum Import',
      show: 'Anzeigen',
      deleteTitle: 'Diese Aufnahme löschen?',
    },
    aboutHeading: 'Über Stepveil {{appVersion}}',
    deleteAll: {
      button: 'Alle Daten löschen',
      title: 'Alle Daten löschen?',
      message:
        'Alle Aufnahmen, Anleitungen und Exporte in Stepveil werden gelöscht und deine Einstellungen zurückgesetzt. Geteilte oder anderswo gespeicherte Dateien bleiben dort. Das lässt sich nicht rückgängig machen.',
      confirm: 'Alles löschen',
      done: 'Alle Daten gelöscht',
    },
    licenses: {
      title: 'Open-Source-Lizenzen',
      introduction:
        'Stepveil baut auf dieser Software auf. Danke an alle, die sie entwickelt haben.',
    },
    privacy: {
      title: 'Datenschutz',
      heading: 'So bleiben deine Daten privat',
      storage: {
        title: 'Nur auf diesem Gerät',
        message:
          'Aufnahmen, Transkripte, Anleitungen und Exporte bleiben in Stepveil. Sie sind nicht Teil von Backups. Exportiere also, was du behalten willst.',
      },
      network: {
        title: 'Kein Konto, kein Tracking',
        message:
          'Stepveil hat weder Werbung noch Analysen, lädt nichts hoch und funktioniert komplett offline.',
      },
      analysis: {
        title: 'Auf dem Gerät analysiert',
        message:
          'Sprache, Bildschirmtext und Formulierungen verarbeitet dein Gerät selbst.',
      },
      masks: {
        title: 'Masken schützen Exporte',
        message:
          'Angenommene Masken werden fester Teil exportierter Videos und Bilder. Deine Originalaufnahme bleibt unverändert.',
      },
      sharing: {
        title: 'Du entscheidest, was du teilst',
        message:
          'Eine Datei verlässt Stepveil nur, wenn du sie teilst oder speicherst.',
      },
      limits:
        'Stepveil sucht nach E-Mail-Adressen, Telefon- und Kartennummern, IBANs und langen Tokens. Namen, Adressen und Gesichter verbirgst du selbst.',
    },
  },
  player: {
    play: 'Abspielen',
    pause: 'Pause',
    position: 'Wiedergabeposition',
    previousFrame: 'Vorheriges Bild',
    nextFrame: 'Nächstes Bild',
    enterFullScreen: 'Vollbild',
    exitFullScreen: 'Vollbild beenden',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
    zoomedVideo: 'Vergrößertes Video',
    loadingVideo: 'Video wird geladen',
    reloadVideo: 'Video neu laden',
    videoUnavailable: 'Das Video ist nicht verfügbar',
    useCurrentTime: 'Aktuelle Zeit',
    edges: {
      startMs: 'Anfang',
      endMs: 'Ende',
    },
    rectActions: {
      moveUp: 'Nach oben verschieben',
      moveDown: 'Nach unten verschieben',
      moveLeft: 'Nach links verschieben',
      moveRight: 'Nach rechts verschieben',
      increaseWidth: 'Breiter machen',
      decreaseWidth: 'Schmaler machen',
      increaseHeight: 'Höher machen',
      decreaseHeight: 'Niedriger machen',
    },
  },
  projectDetail: {
    panels: {
      overview: 'Projekt',
      transcript: 'Transkript',
      trim: 'Kürzen',
    },
    export: 'Exportieren',
    narrated: 'mit\u00a0Sprachkommentar',
    showStep: 'Schritt {{number}}: {{title}}',
    sentenceCount_one: '{{count}} Satz',
    sentenceCount_other: '{{count}} Sätze',
    transcriptHint:
      'Tippe auf einen Satz, um dorthin zu springen. Erkannte private Angaben werden in Exporten geschwärzt.',
    title: {
      label: 'Titel',
      edit: 'Titel bearbeiten',
      empty: 'Gib einen Titel ein.',
      tooLong: 'Verwende höchstens {{limit}} Zeichen.',
    },
    menu: {
      title: 'Projektoptionen',
      trim: 'Aufnahme kürzen',
      trimDescription: 'Anfang oder Ende in Exporten weglassen',
      reprocess: 'Erneut verarbeiten',
      reprocessDescription: 'Erneut nach Schritten und privaten Angaben suchen',
      waitForExport: 'Verfügbar, sobald der Export fertig ist',
      delete: 'Projekt löschen',
    },
    reprocess: {
      title: 'Aufnahme erneut verarbeiten?',
      message:
        'Nicht bearbeitete Schritte werden ersetzt. Bearbeitete Schritte und deine Entscheidungen zu Masken bleiben erhalten.',
    },
    processing: {
      title: 'Anleitung wird erstellt',
      queued: 'Wartet auf Start',
      importing: 'Wird importiert',
      hint: 'Du kannst Stepveil währenddessen weiter nutzen.',
      percent: '{{percent}}\u00a0%',
      foundCount_one: '{{count}} gefunden',
      foundCount_other: '{{count}} gefunden',
      timeLeft: {
        seconds: 'Noch etwa {{amount}} s',
        minutes: 'Noch etwa {{amount}} Min.',
      },
      stages: {
        transcription: 'Sprache transkribieren',
        interactions: 'Aktionen erkennen',
        sensitiveText: 'Sensiblen Text finden',
        steps: 'Schritte erstellen',
      },
      statuses: {
        pending: 'wartet',
        running: 'läuft',
        done: 'fertig',
      },
    },
    notes: {
      noNarration: 'Ohne Sprachkommentar aufgenommen',
      noSpeech: 'Keine Sprache erkannt',
      transcriptionUnsupported:
        'Übersprungen: Dieses Gerät kann die Sprache nicht transkribieren',
      noInteractions: 'Kein Tippen oder Scrollen erkannt',
    },
    links: {
      guide: 'Anleitung',
      guideDescription: 'Bearbeiten und sortieren',
      hiddenCount_one: '{{count}} verdeckt',
      hiddenCount_other: '{{count}} verdeckt',
      nothingHidden: 'Nichts verdeckt',
      nothingFound: 'Nichts gefunden. Prüfe selbst.',
      trimmed: 'Für den Export gekürzt',
    },
    trim: {
      summary: '{{length}} von {{total}} bleiben',
      excludedStepCount_one: '{{count}} Schritt entfällt',
      excludedStepCount_other: '{{count}} Schritte entfallen',
      explanation:
        'Gilt für jeden Export, auch für Schritte und Transkript. Die Originalaufnahme bleibt unverändert.',
      reset: 'Zurücksetzen',
      startHandle: 'Anfang des Ausschnitts',
      endHandle: 'Ende des Ausschnitts',
    },
    stopReasons: {
      background:
        'Die Aufnahme endete, als du Stepveil verlassen hast. Wähle für andere Apps „Andere App aufnehmen“.',
      interruption:
        'Die Aufnahme wurde unterbrochen, etwa durch einen Anruf. Alles bis dahin ist gespeichert.',
      lowStorage:
        'Die Aufnahme endete, weil der Speicher fast voll war. Alles bis dahin ist gespeichert.',
      lengthLimit:
        'Die Aufnahme endete nach der Höchstdauer von 60 Minuten. Starte für den Rest eine neue.',
    },
    corruptRecords: {
      title_one: '{{count}} gespeicherter Eintrag ist nicht lesbar',
      title_other: '{{count}} gespeicherte Einträge sind nicht lesbar',
      message:
        'Der Rest ist intakt. Prüfe Anleitung und Masken vor dem Export.',
    },
  },
  guideEditor: {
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
  },
  privacyReview: {
    title: 'Datenschutzprüfung',
    accept: 'Annehmen',
    reject: 'Ablehnen',
    acceptItem: '{{name}} annehmen',
    rejectItem: '{{name}} ablehnen',
    acceptAll: 'Alle annehmen',
    allReviewed: 'Alles geprüft',
    addRegion: 'Neuer Bereich',
    regionTitle: 'Bereich {{number}}',
    regionDeleted: 'Bereich gelöscht',
    maskShortened: 'Maske gekürzt',
    appearanceCount_one: '{{count}} Stelle',
    appearanceCount_other: '{{count}} Stellen',
    appearanceTitle: 'Stelle {{number}}',
    appearancePosition: 'Stelle {{number}} von {{total}}',
    followsText: 'folgt dem Text',
    selectedMask: 'Ausgewählte Maske',
    startHandle: 'Anfang der Maske',
    endHandle: 'Ende der Maske',
    backToList: 'Alle Masken',
    style: 'Maskenstil',
    styleChanged: 'Für diese Stelle geändert',
    applyToAll: 'Für alle',
    nothingFound: 'Kein sensibler Text gefunden',
    checkManually:
      'Sieh dir das Video an und lege einen Bereich über alles Private, etwa Namen, Adressen oder Fotos.',
    styles: {
      blur: 'Unscharf',
      solid: 'Deckend',
    },
    states: {
      accepted: 'Verdeckt',
      rejected: 'Sichtbar',
      mixed: 'Teilweise',
    },
    patterns: {
      email: 'E-Mail',
      phone: 'Telefon',
      cardNumber: 'Karte',
      iban: 'IBAN',
      token: 'Token',
      customText: 'Dein Wort',
      manual: 'Manuell',
    },
    drawing: {
      instruction: 'Ziehe über den privaten Bereich.',
      addCentered: 'Mittig einfügen',
    },
    follow: {
      title: 'Inhalt folgen',
      on: 'bewegt sich mit',
      off: 'bleibt fest',
      progress: 'Verfolgung, {{percent}}\u00a0%',
    },
    terms: {
      open: 'Text suchen und verdecken',
      title: 'Name oder Wort verdecken',
      description: 'Überall, wo es vorkommt',
      explanation:
        'Es wird im Video und in exportiertem Text verdeckt. Großschreibung und Akzente spielen keine Rolle.',
      label: 'Name oder Wort',
      submit: 'Suchen und verdecken',
      invalid:
        'Gib ein Wort oder eine Zahl mit höchstens {{limit}} Zeichen ein.',
      searching: 'Aufnahme wird durchsucht',
      found_one: '„{{term}}“ wurde einmal gefunden und maskiert.',
      found_other: '„{{term}}“ wurde {{count}}-mal gefunden und maskiert.',
      noMatchTitle: '„{{term}}“ wurde im Video nicht gefunden',
      noMatchMessage:
        'Aus exportiertem Text wird es trotzdem entfernt. Siehst du es im Video, lege einen Bereich darüber.',
      textOnly: 'Im Video nicht gefunden',
      remove: '„{{term}}“ nicht mehr verdecken',
      removed: '„{{term}}“ wird nicht mehr verdeckt',
    },
    notReady: {
      title: 'Suche nach privaten Angaben',
      message:
        'Vorschläge erscheinen hier, sobald die Aufnahme verarbeitet ist.',
      failedTitle: 'Diese Aufnahme wurde nicht geprüft',
    },
    corruptMasks: {
      title_one: '{{count}} Maske ist nicht lesbar und wird nicht angewendet',
      title_other:
        '{{count}} Masken sind nicht lesbar und werden nicht angewendet',
    },
  },
  exportScreen: {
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
  },
  steps: {
    quotedLabel: '„{{label}}“',
    projectTitle: '{{first}}: {{last}}',
    onScreen: '{{verb}} auf dem Bildschirm {{screen}} {{rest}}.',
    tap: 'tippe auf {{target}}',
    tapAt: 'tippe {{position}} auf {{target}}',
    target: {
      highlighted: 'den markierten Bereich',
      neighbor: 'das Element neben {{label}}',
      email: 'die E-Mail-Adresse',
      phone: 'die Telefonnummer',
    },
    position: {
      topLeft: 'oben links',
      top: 'oben',
      topRight: 'oben rechts',
      left: 'links',
      middle: 'in der Mitte',
      right: 'rechts',
      bottomLeft: 'unten links',
      bottom: 'unten',
      bottomRight: 'unten rechts',
    },
    screenOpens: 'Der Bildschirm {{screen}} öffnet sich.',
    enter: 'Gib deine Angaben ein',
    enterIn: 'Gib deine Angaben in {{label}} ein',
    fillIn: 'fülle das Feld {{label}} aus',
    fillInHighlighted: 'fülle das markierte Feld aus',
    scroll: {
      up: 'scrolle nach oben',
      down: 'scrolle nach unten',
      left: 'wische nach rechts',
      right: 'wische nach links',
    },
    scrollTo: '{{scroll}} bis {{label}}',
    scrollUntil: '{{scroll}}, bis du {{label}} siehst',
    scrollForMore: '{{scroll}}, um mehr zu sehen',
    open: 'Öffne {{screen}}',
    continue: 'Wechsle zur nächsten Ansicht',
    goFrom: 'Wechsle von {{screen}} zur abgebildeten Ansicht.',
    goToPictured: 'Wechsle zur abgebildeten Ansicht.',
    back: 'Gehe zurück',
    backTo: 'Gehe zurück zu {{screen}}',
    leave: 'Schließe den Bildschirm {{screen}}, um zurückzukehren.',
    returnToPictured: 'Kehre zur abgebildeten Ansicht zurück.',
    rotate: 'Drehe dein Gerät',
    result: 'Prüfe das Ergebnis',
    view: 'Sieh dir den Bildschirm an',
    compare: 'Prüfe, ob dein Bildschirm wie abgebildet aussieht.',
    compareScreen:
      'Prüfe, ob der Bildschirm {{screen}} wie abgebildet aussieht.',
  },
  documents: {
    stepCount_one: '{{count}} Schritt',
    stepCount_other: '{{count}} Schritte',
    duration_one: 'Etwa {{count}} Minute',
    duration_other: 'Etwa {{count}} Minuten',
    contents: 'Inhalt',
    zoomAlt: 'Ausschnitt zu Schritt {{number}}',
    screenAlt: 'Ganzer Bildschirm zu Schritt {{number}}',
    pageNumber: 'Seite {{number}} von {{total}}',
    madeWith: 'Erstellt mit Stepveil',
    overviewTitle: 'Bildschirm in der Aufnahme',
    steps: 'Schritte',
    transcript: 'Transkript',
    problemReport: 'Problembericht',
    actualBehavior: 'Was passiert ist',
    expectedBehavior: 'Was erwartet wurde',
    deviceInfo: 'Geräteinformationen',
    deviceModel: 'Gerät',
    operatingSystem: 'Betriebssystem',
    recordedOn: 'Aufgenommen am',
    length: 'Dauer',
    fileSuffixes: {
      mp4Landscape: 'Querformat',
      mp4Portrait: 'Hochformat',
      mp4Square: 'Quadrat',
      html: 'Anleitung',
      pdf: 'Handbuch',
      markdown: 'Bericht',
      screenshots: 'Screenshots',
      zip: 'Supportpaket',
    },
  },
} satisfies typeof en;
