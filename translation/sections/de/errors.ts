export default {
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
    remedy: 'Es ist nicht mehr auf diesem Gerät. Erstelle eine neue Aufnahme.',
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
};
