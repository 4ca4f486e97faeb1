import type en from './en';

export default {
  common: {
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
    detectionWarning:
      'De detectie kan iets missen. Controleer voordat je deelt.',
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
  },
  errors: {
    'app/unknown': {
      title: 'Er is iets misgegaan',
      remedy:
        'Probeer het opnieuw. Blijft het gebeuren, sluit Stepveil dan en open het weer.',
    },
    'capture/busy': {
      title: 'Er loopt een opname',
      remedy: 'Stop die eerst en probeer het dan opnieuw.',
    },
    'capture/declined': {
      title: 'Schermopname is niet toegestaan',
      remedy: 'Begin opnieuw en sta het toe als je apparaat erom vraagt.',
    },
    'capture/failed': {
      title: 'Het scherm kon niet worden opgenomen',
      remedy: 'Beëindig gesprekken of schermdeling en probeer het opnieuw.',
    },
    'capture/no-video': {
      title: 'Er is niets opgenomen',
      remedy: 'Neem opnieuw op en wacht een paar seconden voordat je stopt.',
    },
    'capture/unavailable': {
      title: 'Schermopname is niet beschikbaar',
      remedy:
        'De controles op het tabblad Opnemen laten zien wat je moet doen.',
    },
    'export/failed': {
      title: 'De export is niet voltooid',
      remedy: 'Je project is ongewijzigd. Probeer het opnieuw.',
    },
    'export/file-missing': {
      title: 'Het geëxporteerde bestand ontbreekt',
      remedy: 'Exporteer het opnieuw.',
    },
    'export/no-steps': {
      title: 'De handleiding heeft geen stappen',
      remedy: 'Voeg een stap toe of exporteer een video.',
    },
    'export/not-ready': {
      title: 'Dit project is nog niet klaar voor export',
      remedy: 'Wacht tot het op privégegevens is gecontroleerd.',
    },
    'export/storage-full': {
      title: 'Niet genoeg vrije opslag',
      remedy: 'Verwijder oude exports of projecten en exporteer opnieuw.',
    },
    'export/unreviewed': {
      title: 'Sommige suggesties zijn niet gecontroleerd',
      remedy: 'Accepteer of weiger ze en exporteer opnieuw.',
    },
    'guide/merge-too-long': {
      title: 'Deze stappen zijn te lang om samen te voegen',
      remedy: 'Kort de instructies in of selecteer minder stappen.',
    },
    'inbox/unavailable': {
      title: 'Opnamen van andere apps zijn niet te lezen',
      remedy:
        'Er is niets verwijderd. Probeer het opnieuw of herstart je apparaat.',
    },
    'input/invalid': {
      title: 'Die wijziging kan niet worden bewaard',
      remedy: 'Controleer je invoer en probeer het opnieuw.',
    },
    'job/cancelled': {
      title: 'Geannuleerd',
      remedy: 'Je kunt altijd opnieuw beginnen.',
    },
    'job/interrupted': {
      title: 'Stepveil is onderbroken',
      remedy: 'Probeer het opnieuw en houd de app open tot het klaar is.',
    },
    'recognition/failed': {
      title: 'De tekst op het scherm kon niet worden gelezen',
      remedy: 'Je opname is veilig. Probeer het opnieuw.',
    },
    'share/failed': {
      title: 'Het bestand kon niet worden gedeeld',
      remedy: 'Probeer het opnieuw of kies een andere app of locatie.',
    },
    'storage/full': {
      title: 'De opslag van je apparaat is vol',
      remedy: 'Maak ruimte vrij en probeer het opnieuw.',
    },
    'storage/newer-version': {
      title: 'Je projecten hebben een nieuwere Stepveil nodig',
      remedy:
        'Ze zijn met een latere versie bewaard en niet gewijzigd. Werk de app bij om ze te openen.',
    },
    'storage/not-found': {
      title: 'Dat item bestaat niet meer',
      remedy: 'Ga terug en kies een ander.',
    },
    'storage/write-failed': {
      title: 'Stepveil kon niets op dit apparaat bewaren',
      remedy: 'Controleer je vrije opslag en probeer het opnieuw.',
    },
    'transcription/failed': {
      title: 'De gesproken uitleg kon niet worden uitgeschreven',
      remedy: 'Je opname is veilig. Probeer het opnieuw.',
    },
    'video/missing': {
      title: 'De video van de opname ontbreekt',
      remedy: 'Die staat niet meer op dit apparaat. Maak een nieuwe opname.',
    },
    'video/too-long': {
      title: 'Deze opname duurt langer dan 65 minuten',
      remedy:
        'De opname blijft bewaard, maar kan geen handleiding worden. Neem kortere delen op.',
    },
    'video/unreadable': {
      title: 'Deze video kan niet worden afgespeeld',
      remedy:
        'Het bestand is mogelijk beschadigd. Probeer het opnieuw of maak een nieuwe opname.',
    },
    'wording/failed': {
      title: 'De tekst kon niet worden verbeterd',
      remedy:
        'Je stappen zijn ongewijzigd. Probeer het opnieuw of bewerk ze zelf.',
    },
  },
  captureChecks: {
    deviceReady: 'Klaar om op te nemen',
    deviceUnsupported:
      'Dit apparaat kan het scherm niet opnemen. Gebruik een telefoon of tablet.',
    storageFree: '{{size}} vrij',
    storageLow: 'Nog maar {{size}} vrij. Een lange opname kan eerder stoppen.',
    storageFull:
      'Nog maar {{size}} vrij. Voor een opname is {{requiredSize}} nodig.',
    microphoneOff: 'Gesproken uitleg staat uit',
    microphoneGranted: 'Klaar voor gesproken uitleg',
    microphoneDenied: 'Niet toegestaan. Neemt op zonder gesproken uitleg.',
    photosGranted: 'Kan exports bewaren',
    photosRequestable: 'Vraagt het als je voor het eerst een export bewaart',
    photosDenied: 'Niet toegestaan. Je kunt exports wel delen.',
    availability: {
      available: 'Beschikbaar',
      restricted:
        'Beperkt op dit apparaat. Sta schermopname toe in de systeeminstellingen.',
      busy: 'Het scherm wordt al opgenomen of gespiegeld. Stop dat eerst.',
      broadcasting: 'Stepveil neemt een andere app op. Stop eerst die opname.',
    },
  },
  notifications: {
    processingDone: 'Je handleiding is klaar',
    processingFailed: 'Je handleiding kon niet worden gemaakt',
    exportDone: 'Je export is klaar',
    exportFailed: 'Je export is niet voltooid',
    channelName: 'Voltooide handleidingen en exports',
  },
  processing: {
    defaultProjectTitle: 'Schermopname',
    defaultStepTitle: 'Nieuwe stap',
  },
  projects: {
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
  },
  record: {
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
  },
  settings: {
    defaultsHeading: 'Standaard',
    language: 'Taal van handleiding',
    videoShape: 'Videoformaat',
    videoFormats: {
      mp4Landscape: 'Liggend',
      mp4Portrait: 'Staand',
      mp4Square: 'Vierkant',
    },
    refineWording: 'Tekst verbeteren',
    refineWordingDetail: 'Gebruikt het taalmodel van dit apparaat',
    storage: {
      heading: 'Opslag',
      used: '{{size}} in gebruik',
      measuring: 'Berekenen…',
      failed: 'De opslag kon niet worden berekend',
      videoBytes: 'Video’s',
      exportBytes: 'Exports',
      imageBytes: 'Afbeeldingen',
    },
    interrupted: {
      title: 'Onderbroken opname',
      message:
        'De opname stopte voordat alles was bewaard. Herstellen behoudt het afspeelbare deel.',
      unreadable:
        'Er is niets afspeelbaar, dus herstellen lukt niet. Verwijder de opname om ruimte vrij te maken.',
      repair: 'Herstellen',
      repaired: 'Hersteld en klaar voor import',
      show: 'Tonen',
      deleteTitle: 'Deze opname verwijderen?',
    },
    aboutHeading: 'Over Stepveil {{appVersion}}',
    deleteAll: {
      button: 'Alle gegevens verwijderen',
      title: 'Alle gegevens verwijderen?',
      message:
        'Alle opnamen, handleidingen en exports in Stepveil worden verwijderd en je instellingen hersteld. Gedeelde of elders bewaarde bestanden blijven daar. Je kunt dit niet ongedaan maken.',
      confirm: 'Alles verwijderen',
      done: 'Alle gegevens verwijderd',
    },
    licenses: {
      title: 'Opensourcelicenties',
      introduction:
        'Stepveil is gebouwd met deze software. Dank aan iedereen die eraan werkte.',
    },
    privacy: {
      title: 'Privacy',
      heading: 'Zo blijven je gegevens privé',
      storage: {
        title: 'Alleen op dit apparaat',
        message:
          'Opnamen, transcripties, handleidingen en exports blijven in Stepveil. Ze komen niet in back-ups, dus exporteer wat je wilt houden.',
      },
      network: {
        title: 'Geen account, geen tracking',
        message:
          'Stepveil heeft geen advertenties of analyses, uploadt niets en werkt volledig offline.',
      },
      analysis: {
        title: 'Analyse op dit apparaat',
        message:
          'Spraak, schermtekst en formuleringen verwerkt je apparaat zelf.',
      },
      masks: {
        title: 'Maskers beschermen je exports',
        message:
          'Geaccepteerde maskers worden een vast deel van geëxporteerde video’s en afbeeldingen. Je originele opname verandert nooit.',
      },
      sharing: {
        title: 'Jij bepaalt wat je deelt',
        message:
          'Een bestand verlaat Stepveil alleen als jij het deelt of bewaart.',
      },
      limits:
        'Stepveil zoekt naar e-mailadressen, telefoon- en kaartnummers, IBAN’s en lange tokens. Verberg namen, adressen en gezichten zelf.',
    },
  },
  player: {
    play: 'Afspelen',
    pause: 'Pauzeren',
    position: 'Afspeelpositie',
    previousFrame: 'Vorig beeld',
    nextFrame: 'Volgend beeld',
    enterFullScreen: 'Volledig scherm',
    exitFullScreen: 'Volledig scherm sluiten',
    zoomIn: 'Inzoomen',
    zoomOut: 'Uitzoomen',
    zoomedVideo: 'Ingezoomde video',
    loadingVideo: 'Video laden',
    reloadVideo: 'Video opnieuw laden',
    videoUnavailable: 'De video is niet beschikbaar',
    useCurrentTime: 'Huidige tijd',
    edges: {
      startMs: 'Begin',
      endMs: 'Einde',
    },
    rectActions: {
      moveUp: 'Omhoog verplaatsen',
      moveDown: 'Omlaag verplaatsen',
      moveLeft: 'Naar links verplaatsen',
      moveRight: 'Naar rechts verplaatsen',
      increaseWidth: 'Breder maken',
      decreaseWidth: 'Smaller maken',
      increaseHeight: 'Hoger maken',
      decreaseHeight: 'Lager maken',
    },
  },
  projectDetail: {
    panels: {
      overview: 'Project',
      transcript: 'Transcript',
      trim: 'Inkorten',
    },
    export: 'Exporteren',
    narrated: 'met\u00a0gesproken\u00a0uitleg',
    showStep: 'Stap {{number}}: {{title}}',
    sentenceCount_one: '{{count}} zin',
    sentenceCount_other: '{{count}} zinnen',
    transcriptHint:
      'Tik op een zin om ernaartoe te gaan. Gevonden privégegevens worden in exports weggelakt.',
    title: {
      label: 'Titel',
      edit: 'Titel bewerken',
      empty: 'Voer een titel in.',
      tooLong: 'Gebruik maximaal {{limit}} tekens.',
    },
    menu: {
      title: 'Projectopties',
      trim: 'Opname inkorten',
      trimDescription: 'Laat het begin of einde weg uit exports',
      reprocess: 'Opnieuw verwerken',
      reprocessDescription: 'Zoek opnieuw naar stappen en privégegevens',
      waitForExport: 'Beschikbaar zodra de export klaar is',
      delete: 'Project verwijderen',
    },
    reprocess: {
      title: 'Opname opnieuw verwerken?',
      message:
        'Niet-bewerkte stappen worden vervangen. Je bewerkte stappen en privacykeuzes blijven bewaard.',
    },
    processing: {
      title: 'Handleiding maken',
      queued: 'Wacht op start',
      importing: 'Importeren',
      hint: 'Je kunt Stepveil intussen blijven gebruiken.',
      percent: '{{percent}}%',
      foundCount_one: '{{count}} gevonden',
      foundCount_other: '{{count}} gevonden',
      timeLeft: {
        seconds: 'Nog ongeveer {{amount}} s',
        minutes: 'Nog ongeveer {{amount}} min',
      },
      stages: {
        transcription: 'Spraak transcriberen',
        interactions: 'Acties herkennen',
        sensitiveText: 'Gevoelige tekst zoeken',
        steps: 'Stappen maken',
      },
      statuses: {
        pending: 'wacht',
        running: 'bezig',
        done: 'klaar',
      },
    },
    notes: {
      noNarration: 'Opgenomen zonder gesproken uitleg',
      noSpeech: 'Geen spraak gehoord',
      transcriptionUnsupported:
        'Overgeslagen: dit apparaat kan deze taal niet transcriberen',
      noInteractions: 'Geen tikken of scrollen herkend',
    },
    links: {
      guide: 'Handleiding',
      guideDescription: 'Bewerken en ordenen',
      hiddenCount_one: '{{count}} verborgen',
      hiddenCount_other: '{{count}} verborgen',
      nothingHidden: 'Niets verborgen',
      nothingFound: 'Niets gevonden. Controleer zelf.',
      trimmed: 'Ingekort voor export',
    },
    trim: {
      summary: '{{length}} van {{total}} blijft over',
      excludedStepCount_one: '{{count}} stap valt weg',
      excludedStepCount_other: '{{count}} stappen vallen weg',
      explanation:
        'Geldt voor elke export, ook voor stappen en transcript. De originele opname verandert niet.',
      reset: 'Herstellen',
      startHandle: 'Begin van het fragment',
      endHandle: 'Einde van het fragment',
    },
    stopReasons: {
      background:
        'De opname stopte toen je Stepveil verliet. Gebruik ‘Andere app opnemen’ voor andere apps.',
      interruption:
        'De opname is onderbroken, bijvoorbeeld door een oproep. Alles tot dan is bewaard.',
      lowStorage:
        'De opname stopte omdat de opslag bijna vol was. Alles tot dan is bewaard.',
      lengthLimit:
        'De opname stopte bij de limiet van 60 minuten. Start een nieuwe voor de rest.',
    },
    corruptRecords: {
      title_one: '{{count}} opgeslagen item is onleesbaar',
      title_other: '{{count}} opgeslagen items zijn onleesbaar',
      message:
        'De rest is intact. Controleer de handleiding en de maskers voordat je exporteert.',
    },
  },
  guideEditor: {
    title: 'Handleiding',
    stepList: 'Stappen',
    storyboard: 'Storyboard',
    stepNumber: 'Stap {{number}}',
    stepPosition: 'Stap {{number}} van {{total}}',
    previousStep: 'Vorige stap',
    nextStep: 'Volgende stap',
    screenshot: 'Schermafbeelding van stap {{number}}',
    viewScreenshot: 'Schermafbeelding van stap {{number}} bekijken',
    actions: {
      add: 'Nieuwe stap',
      select: 'Selecteren',
      refine: 'Tekst verbeteren',
      regenerate: 'Opnieuw maken',
    },
    marks: {
      edited: 'Bewerkt',
      trimmed: 'Ingekort',
      unsaved: 'Niet bewaard',
    },
    step: {
      titleLabel: 'Titel',
      instructionLabel: 'Instructie',
      titlePlaceholder: 'Geef deze stap een naam',
      instructionPlaceholder: 'Beschrijf wat je hier moet doen',
      emptyTitle:
        'Voer een titel in. Tot die tijd houdt de stap de vorige titel.',
      tooLong_one: 'Te lang om te bewaren. Verwijder {{count}} teken.',
      tooLong_other: 'Te lang om te bewaren. Verwijder {{count}} tekens.',
      trimmedNotice:
        'Deze stap zit in een weggeknipt deel van de opname en wordt daarom niet geëxporteerd.',
      options: 'Stapopties',
      moveEarlier: 'Naar voren verplaatsen',
      moveLater: 'Naar achteren verplaatsen',
      moved: 'Verplaatst naar positie {{number}}',
      delete: 'Stap verwijderen',
    },
    deleted_one: 'Stap verwijderd',
    deleted_other: '{{count}} stappen verwijderd',
    unsaved: {
      title: 'Stap {{number}} bevat tekst die niet is bewaard',
      message:
        'Als je nu weggaat, houdt de handleiding de laatst bewaarde tekst.',
      fixFirst:
        'Stap {{number}} bevat tekst die niet is bewaard. Pas die eerst aan.',
      showStep: 'Stap tonen',
      discard: 'Weggooien en verlaten',
    },
    selection: {
      title: 'Stappen selecteren',
      count_one: '{{count}} geselecteerd',
      count_other: '{{count}} geselecteerd',
      cancel: 'Selectie annuleren',
      selectAll: 'Alles selecteren',
      deselectAll: 'Alles deselecteren',
      hintTitle: 'Stappen samenvoegen of verwijderen',
      hint: 'Selecteer twee of meer stappen om ze hier samengevoegd te zien.',
    },
    merge: {
      action: 'Samenvoegen',
      actionWithCount: '{{count}} samenvoegen',
      preview: 'Na het samenvoegen',
      done: '{{count}} stappen samengevoegd',
    },
    progress: {
      refinement: 'Tekst wordt verbeterd',
      regeneration: 'Wordt opnieuw gemaakt',
      update: 'Wordt bijgewerkt',
    },
    refine: {
      done_one: 'Tekst in {{count}} stap verbeterd',
      done_other: 'Tekst in {{count}} stappen verbeterd',
      unchanged: 'Niets te wijzigen. De tekst is al duidelijk.',
    },
    regenerate: {
      title: 'Handleiding opnieuw maken?',
      message: 'Alle stappen worden vervangen door nieuwe uit de opname.',
      messageWithEdits_one:
        'De stap die je hebt bewerkt blijft staan. Alle andere worden vervangen door nieuwe uit de opname.',
      messageWithEdits_other:
        'De {{count}} stappen die je hebt bewerkt blijven staan. Alle andere worden vervangen door nieuwe uit de opname.',
      done: 'Handleiding opnieuw gemaakt',
      noSteps:
        'Er zijn geen stappen gevonden in deze opname. Voeg ze zelf toe.',
    },
    frame: {
      addTitle: 'Stap toevoegen',
      change: 'Beeld wijzigen',
      hint: 'Kies het beeld voor deze stap.',
      confirm: 'Dit beeld gebruiken',
    },
    highlight: {
      title: 'Markering',
      area: 'Gemarkeerd gebied',
      move: 'Markering verplaatsen',
      add: 'Markeren',
      remove: 'Verwijderen',
      removed: 'Markering verwijderd',
      moveHint:
        'Sleep de markering om die te verplaatsen, of een hoek om de grootte te wijzigen.',
      drawHint:
        'Sleep over het beeld om te markeren waar het in deze stap om gaat.',
    },
    preview: {
      open: 'Voorbeeld van handleiding',
      title: 'Voorbeeld',
      document: 'HTML-handleiding',
      loadingTitle: 'Voorbeeld wordt gemaakt',
      loadingMessage:
        'Je ziet de handleiding zoals je lezers die zien, met de maskers toegepast.',
      unreviewed_one:
        '{{count}} suggestie is niet gecontroleerd en dus nog niet gemaskeerd.',
      unreviewed_other:
        '{{count}} suggesties zijn niet gecontroleerd en dus nog niet gemaskeerd.',
      emptyTitle: 'Niets om te tonen',
      emptyMessage:
        'Het geëxporteerde deel van de opname heeft geen stappen. Voeg er een toe of pas het inkorten aan.',
    },
    empty: {
      title: 'Nog geen stappen',
      message:
        'Voeg een stap toe vanaf een beeld naar keuze, of laat Stepveil de handleiding opnieuw maken.',
    },
    notReady: {
      title: 'Je handleiding wordt gemaakt',
      message: 'Stappen verschijnen hier zodra de opname is verwerkt.',
      failedTitle: 'De handleiding is niet gemaakt',
    },
  },
  privacyReview: {
    title: 'Privacycontrole',
    accept: 'Accepteren',
    reject: 'Weigeren',
    acceptItem: '{{name}} accepteren',
    rejectItem: '{{name}} weigeren',
    acceptAll: 'Alles accepteren',
    allReviewed: 'Alles gecontroleerd',
    addRegion: 'Nieuw gebied',
    regionTitle: 'Gebied {{number}}',
    regionDeleted: 'Gebied verwijderd',
    maskShortened: 'Masker ingekort',
    appearanceCount_one: '{{count}} keer',
    appearanceCount_other: '{{count}} keer',
    appearanceTitle: 'Moment {{number}}',
    appearancePosition: 'moment {{number}} van {{total}}',
    followsText: 'volgt de tekst',
    selectedMask: 'Geselecteerd masker',
    startHandle: 'Begin van het masker',
    endHandle: 'Einde van het masker',
    backToList: 'Alle maskers',
    style: 'Maskerstijl',
    styleChanged: 'Gewijzigd voor dit moment',
    applyToAll: 'Overal',
    nothingFound: 'Geen gevoelige tekst gevonden',
    checkManually:
      'Bekijk de video en plaats een gebied over alles wat privé is, zoals namen, adressen of foto’s.',
    styles: {
      blur: 'Vervaagd',
      solid: 'Effen',
    },
    states: {
      accepted: 'Verborgen',
      rejected: 'Zichtbaar',
      mixed: 'Deels',
    },
    patterns: {
      email: 'E-mail',
      phone: 'Telefoon',
      cardNumber: 'Kaart',
      iban: 'IBAN',
      token: 'Token',
      customText: 'Jouw woord',
      manual: 'Handmatig',
    },
    drawing: {
      instruction: 'Sleep over het gebied dat je wilt verbergen.',
      addCentered: 'In het midden',
    },
    follow: {
      title: 'Inhoud volgen',
      on: 'beweegt mee',
      off: 'blijft staan',
      progress: 'volgen, {{percent}}%',
    },
    terms: {
      open: 'Tekst zoeken en verbergen',
      title: 'Naam of woord verbergen',
      description: 'Overal waar het voorkomt',
      explanation:
        'Het wordt verborgen in de video en in geëxporteerde tekst. Hoofdletters en accenten maken niet uit.',
      label: 'Naam of woord',
      submit: 'Zoeken en verbergen',
      invalid: 'Voer een woord of getal van maximaal {{limit}} tekens in.',
      searching: 'Opname doorzoeken',
      found_one: '‘{{term}}’ is één keer gevonden en gemaskeerd.',
      found_other: '‘{{term}}’ is {{count}} keer gevonden en gemaskeerd.',
      noMatchTitle: '‘{{term}}’ is niet op het scherm gevonden',
      noMatchMessage:
        'Het wordt wel uit geëxporteerde tekst gehaald. Zie je het in de video, plaats er dan een gebied over.',
      textOnly: 'Niet op het scherm gevonden',
      remove: '‘{{term}}’ niet meer verbergen',
      removed: '‘{{term}}’ wordt niet meer verborgen',
    },
    notReady: {
      title: 'Zoeken naar privégegevens',
      message: 'Suggesties verschijnen hier zodra de opname is verwerkt.',
      failedTitle: 'Deze opname is niet gecontroleerd',
    },
    corruptMasks: {
      title_one: '{{count}} masker is onleesbaar en wordt niet toegepast',
      title_other: '{{count}} maskers zijn onleesbaar en worden niet toegepast',
    },
  },
  exportScreen: {
    title: 'Exporteren',
    video: 'Video',
    documents: 'Documenten',
    preview: 'Voorbeeld',
    export: 'Exporteren',
    exportCount_one: 'Exporteren ({{count}})',
    exportCount_other: 'Exporteren ({{count}})',
    chooseFormat: 'Kies een formaat',
    failureCount_one: '{{count}} export is mislukt',
    failureCount_other: '{{count}} exports zijn mislukt',
    trimmed:
      'De opname is ingekort. Exports bevatten alleen {{start}} tot {{end}}.',
    formats: {
      mp4Landscape: 'Liggende video',
      mp4Portrait: 'Staande video',
      mp4Square: 'Vierkante video',
      html: 'Handleiding (HTML)',
      pdf: 'Handboek (PDF)',
      markdown: 'Markdown',
      screenshots: 'Screenshots',
      zip: 'Supportpakket (ZIP)',
    },
    noSteps: {
      title: 'Documenten hebben minstens één stap nodig',
      message:
        'Voeg er een toe aan de handleiding. Video’s en het supportpakket kunnen ook zonder.',
      trimmedMessage:
        'Door het inkorten vallen alle stappen weg. Behoud meer van de opname of voeg een stap toe.',
      openGuide: 'Open handleiding',
    },
    masks: {
      title: 'Maskers toepassen',
      off: 'Privégegevens blijven zichtbaar',
      offMessage:
        'Zonder maskers tonen video’s en afbeeldingen alles op het scherm en wordt er geen spraak gedempt. In tekst worden privégegevens nog steeds weggelakt.',
    },
    sound: {
      title: 'Met geluid',
      unavailable: 'Deze opname heeft geen geluid',
      removed: 'Video’s krijgen geen geluid',
      unchecked: 'Niet gecontroleerd op privégegevens',
      redacted: 'Gevonden privégegevens worden gedempt',
      unchanged: 'Precies zoals opgenomen',
    },
    report: {
      optional: 'Optioneel',
      added: 'Toegevoegd',
      formats: 'voor Markdown en ZIP',
      explanation:
        'Deze tekst staat met je apparaatmodel en systeemversie bovenaan het Markdown-rapport, ook in het supportpakket. Gevonden privégegevens worden weggelakt.',
      placeholders: {
        actualBehavior:
          'Bijvoorbeeld: de app liep vast toen ik op Bewaar tikte.',
        expectedBehavior: 'Bijvoorbeeld: mijn wijzigingen worden bewaard.',
      },
      tooLong: 'Te lang om op te slaan. Gebruik maximaal {{limit}} tekens.',
      discardTitle: 'Laatste wijzigingen weggooien?',
      discardMessage:
        'Ze konden niet worden opgeslagen. Het rapport behoudt de eerder opgeslagen tekst.',
      discard: 'Weggooien',
    },
    unreviewed: {
      title_one: '{{count}} suggestie is niet gecontroleerd',
      title_other: '{{count}} suggesties zijn niet gecontroleerd',
      message:
        'Stepveil heeft gegevens gevonden die privé lijken. Ze blijven zichtbaar tenzij je ze verbergt.',
      corruptMessage:
        'Een onleesbaar masker verbergt niets. Controleer de video en voeg ontbrekende gebieden toe.',
      hideAll: 'Alles verbergen en exporteren',
      review: 'Controleren',
      keepVisible: 'Exporteren zonder verbergen',
    },
    narration: {
      title: 'De gesproken uitleg is niet gecontroleerd',
      message:
        'Transcriberen is niet gelukt, dus Stepveil kan uitgesproken privégegevens niet dempen.',
      remove: 'Geluid verwijderen',
      keep: 'Geluid behouden',
    },
    progress: {
      label: 'Voortgang van de export',
      queued: 'In wachtrij',
      running: 'Exporteren…',
      position: 'Export {{number}} van {{total}}',
    },
    past: {
      title: 'Eerdere exports',
      masked: 'gemaskeerd',
      share: 'Delen',
      save: 'Opslaan in een map',
      saveAsZip: 'Als één ZIP-bestand',
      saved: 'Kopie opgeslagen',
      shareItem: '{{name}} delen',
      retryItem: '{{name}} opnieuw exporteren',
      deleteItem: '{{name}} verwijderen',
      itemOptions: '{{name}} opslaan of verwijderen',
      shareAnyway: 'Toch delen',
      saveAnyway: 'Toch opslaan',
      deleteTitle: 'Deze export verwijderen?',
      deleteMessage:
        'Je project blijft bewaard, net als kopieën die je al hebt gedeeld of opgeslagen.',
    },
    outdated: {
      title: 'Gemaakt voordat de maskers zijn gewijzigd',
      message:
        'Deze export kan gegevens tonen die je inmiddels hebt verborgen. Exporteer opnieuw om je huidige maskers te gebruiken.',
      exportAgain: 'Opnieuw exporteren',
    },
    unmasked: {
      label: 'Zonder maskers',
      title: 'Maskers stonden uit bij deze export',
      message:
        'Wie de export opent, ziet alles wat op het scherm stond, ook privégegevens.',
      exportAgain: 'Exporteren met maskers',
      retry: 'Exporteren zonder maskers',
    },
  },
  steps: {
    quotedLabel: '‘{{label}}’',
    projectTitle: '{{first}}: {{last}}',
    onScreen: '{{verb}} in het scherm {{screen}} {{rest}}.',
    tap: 'tik op {{target}}',
    tapAt: 'tik {{position}} op {{target}}',
    target: {
      highlighted: 'het gemarkeerde gebied',
      neighbor: 'het element naast {{label}}',
      email: 'het e-mailadres',
      phone: 'het telefoonnummer',
    },
    position: {
      topLeft: 'linksboven',
      top: 'bovenaan',
      topRight: 'rechtsboven',
      left: 'links',
      middle: 'in het midden',
      right: 'rechts',
      bottomLeft: 'linksonder',
      bottom: 'onderaan',
      bottomRight: 'rechtsonder',
    },
    screenOpens: 'Het scherm {{screen}} wordt geopend.',
    enter: 'Vul je gegevens in',
    enterIn: 'Vul je gegevens in bij {{label}}',
    fillIn: 'vul het veld {{label}} in',
    fillInHighlighted: 'vul het gemarkeerde veld in',
    scroll: {
      up: 'scrol omhoog',
      down: 'scrol omlaag',
      left: 'veeg naar rechts',
      right: 'veeg naar links',
    },
    scrollTo: '{{scroll}} tot {{label}}',
    scrollUntil: '{{scroll}} totdat je {{label}} ziet',
    scrollForMore: '{{scroll}} om meer te zien',
    open: 'Open {{screen}}',
    continue: 'Ga naar de volgende weergave',
    goFrom: 'Ga van {{screen}} naar de afgebeelde weergave.',
    goToPictured: 'Ga naar de afgebeelde weergave.',
    back: 'Ga terug',
    backTo: 'Ga terug naar {{screen}}',
    leave: 'Sluit het scherm {{screen}} om terug te gaan naar waar je was.',
    returnToPictured: 'Ga terug naar de afgebeelde weergave.',
    rotate: 'Draai je apparaat',
    result: 'Controleer het resultaat',
    view: 'Bekijk het scherm',
    compare: 'Controleer of je scherm eruitziet zoals op de afbeelding.',
    compareScreen:
      'Controleer of het scherm {{screen}} eruitziet zoals op de afbeelding.',
  },
  documents: {
    stepCount_one: '{{count}} stap',
    stepCount_other: '{{count}} stappen',
    duration_one: 'Ongeveer {{count}} minuut',
    duration_other: 'Ongeveer {{count}} minuten',
    contents: 'Inhoud',
    zoomAlt: 'Detail van stap {{number}}',
    screenAlt: 'Hele scherm van stap {{number}}',
    pageNumber: 'Pagina {{number}} van {{total}}',
    madeWith: 'Gemaakt met Stepveil',
    overviewTitle: 'Scherm in de opname',
    steps: 'Stappen',
    transcript: 'Transcript',
    problemReport: 'Probleemrapport',
    actualBehavior: 'Wat er gebeurde',
    expectedBehavior: 'Wat er werd verwacht',
    deviceInfo: 'Apparaatgegevens',
    deviceModel: 'Apparaat',
    operatingSystem: 'Besturingssysteem',
    recordedOn: 'Opgenomen op',
    length: 'Duur',
    fileSuffixes: {
      mp4Landscape: 'liggend',
      mp4Portrait: 'staand',
      mp4Square: 'vierkant',
      html: 'handleiding',
      pdf: 'handboek',
      markdown: 'rapport',
      screenshots: 'schermafbeeldingen',
      zip: 'supportpakket',
    },
  },
} satisfies typeof en;
