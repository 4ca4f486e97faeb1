export default {
  checksHeading: 'Voordat je begint',
  checks: {
    device: 'Apparaat',
    storage: 'Opslag',
    micPermission: 'Microfoon',
    photoPermission: 'Foto’s',
    replayKit: 'Schermopname',
  },
  results: {
    pending: 'Controleren',
    pass: 'In orde',
    warn: 'Waarschuwing',
    fail: 'Mislukt',
  },
  remedies: {
    requestMicrophone: 'Toestaan',
    openSystemSettings: 'Wijzigen',
    manageStorage: 'Beheren',
    checkAgain: 'Opnieuw',
  },
  narrationHeading: 'Gesproken uitleg',
  microphoneNarration: 'Inspreken met microfoon',
  transcriptionLanguage: 'Transcriptietaal',
  recordOtherApp: 'Andere app opnemen',
  recordInApp: 'Opnemen in de app',
  stop: 'Stop',
  stopRecording: 'Opname stoppen',
  saving: 'Bewaren…',
  active: {
    title: 'Opname loopt',
    message:
      'Alles wat je in Stepveil doet, wordt opgenomen. Tik op Stop als je klaar bent.',
    withNarration: 'Met gesproken uitleg',
    withoutNarration: 'Zonder gesproken uitleg',
  },
  broadcast: {
    title: 'Je scherm wordt opgenomen',
    message:
      'Dat geldt voor elke app die je opent en elke melding die verschijnt.',
    question: 'Neem je een andere app op?',
    openApp: 'Open de app en doorloop de stappen.',
    stopIos: 'Tik op de rode indicator bovenaan om te stoppen.',
    stopAndroid: 'Stop via de melding van Stepveil of vergrendel het scherm.',
    comeBack: 'Ga terug naar Projecten en importeer de opname.',
    microphoneIos:
      'Tik bij een andere app ook op Microfoon in het venster dat opent.',
  },
  interrupted: {
    title: 'Je laatste opname is eerder gestopt',
    saved: 'Alles tot dat moment is bewaard.',
    reasons: {
      background: 'Je hebt Stepveil verlaten.',
      interruption: 'Je apparaat heeft de opname onderbroken.',
      lowStorage: 'De opslag was bijna vol.',
      lengthLimit: 'De limiet van 60 minuten is bereikt.',
    },
  },
};
