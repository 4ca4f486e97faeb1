export default {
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
};
