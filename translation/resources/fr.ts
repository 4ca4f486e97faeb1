import type en from './en';

export default {
  common: {
    back: 'Retour',
    cancel: 'Annuler',
    close: 'Fermer',
    closeSheet: 'Fermer le panneau',
    delete: 'Supprimer',
    done: 'Terminé',
    open: 'Ouvrir',
    retry: 'Réessayer',
    undo: 'Annuler',
    loading: 'Chargement',
    today: 'Aujourd’hui',
    yesterday: 'Hier',
    decrease: 'Diminuer {{label}}',
    increase: 'Augmenter {{label}}',
    stepCount_one: '{{count}} étape',
    stepCount_other: '{{count}} étapes',
    reviewCount: '{{count}} à vérifier',
    detectionWarning:
      'La détection peut omettre des éléments. Vérifiez avant de partager.',
    backToProject: 'Retour au projet',
    backToProjects: 'Retour aux projets',
    startFailed: 'Stepveil n’a pas pu démarrer',
    tabs: {
      projects: 'Projets',
      record: 'Enregistrer',
      settings: 'Réglages',
    },
    crash: {
      title: 'Cet écran a cessé de fonctionner',
      message:
        'Vos enregistrements et modifications sont conservés. Revenez à vos projets et réessayez.',
    },
    projectDeleted: {
      title: 'Ce projet a été supprimé',
      message:
        'Son enregistrement, son guide et ses exports ne sont plus sur cet appareil.',
    },
    deleteProject: {
      title: 'Supprimer «\u00a0{{title}}\u00a0»\u00a0?',
      message:
        'L’enregistrement, son guide et tous ses exports seront supprimés. Cette action est définitive.',
    },
  },
  errors: {
    'app/unknown': {
      title: 'Un problème est survenu',
      remedy: 'Réessayez. Si cela se reproduit, fermez puis rouvrez Stepveil.',
    },
    'capture/busy': {
      title: 'Un enregistrement est en cours',
      remedy: 'Arrêtez-le, puis réessayez.',
    },
    'capture/declined': {
      title: 'L’enregistrement de l’écran a été refusé',
      remedy: 'Recommencez et autorisez-le lorsque l’appareil le demande.',
    },
    'capture/failed': {
      title: 'L’écran n’a pas pu être enregistré',
      remedy: 'Terminez tout appel ou partage d’écran, puis réessayez.',
    },
    'capture/no-video': {
      title: 'Rien n’a été enregistré',
      remedy: 'Recommencez et attendez quelques secondes avant d’arrêter.',
    },
    'capture/unavailable': {
      title: 'L’enregistrement de l’écran est indisponible',
      remedy:
        'Les vérifications de l’onglet Enregistrer indiquent quoi corriger.',
    },
    'export/failed': {
      title: 'L’export n’a pas abouti',
      remedy: 'Votre projet est intact. Réessayez.',
    },
    'export/file-missing': {
      title: 'Le fichier exporté est introuvable',
      remedy: 'Exportez-le à nouveau.',
    },
    'export/no-steps': {
      title: 'Le guide n’a aucune étape',
      remedy: 'Ajoutez une étape ou exportez une vidéo.',
    },
    'export/not-ready': {
      title: 'Ce projet n’est pas prêt à être exporté',
      remedy: 'Attendez la fin de la recherche d’informations privées.',
    },
    'export/storage-full': {
      title: 'Espace de stockage insuffisant',
      remedy:
        'Supprimez d’anciens exports ou projets, puis exportez à nouveau.',
    },
    'export/unreviewed': {
      title: 'Des suggestions restent à vérifier',
      remedy: 'Acceptez-les ou refusez-les, puis exportez à nouveau.',
    },
    'guide/merge-too-long': {
      title: 'Ces étapes sont trop longues pour être fusionnées',
      remedy:
        'Raccourcissez leurs instructions ou sélectionnez moins d’étapes.',
    },
    'inbox/unavailable': {
      title: 'Les enregistrements d’autres apps sont inaccessibles',
      remedy: 'Rien n’a été supprimé. Réessayez ou redémarrez l’appareil.',
    },
    'input/invalid': {
      title: 'Cette modification ne peut pas être enregistrée',
      remedy: 'Vérifiez votre saisie et réessayez.',
    },
    'job/cancelled': {
      title: 'Opération annulée',
      remedy: 'Vous pouvez recommencer à tout moment.',
    },
    'job/interrupted': {
      title: 'Stepveil a été interrompu',
      remedy: 'Réessayez en laissant l’app ouverte jusqu’à la fin.',
    },
    'recognition/failed': {
      title: 'Le texte à l’écran n’a pas pu être lu',
      remedy: 'Votre enregistrement est intact. Réessayez.',
    },
    'share/failed': {
      title: 'Le fichier n’a pas pu être partagé',
      remedy: 'Réessayez, ou choisissez une autre app ou un autre emplacement.',
    },
    'storage/full': {
      title: 'Le stockage de l’appareil est plein',
      remedy: 'Libérez de l’espace, puis réessayez.',
    },
    'storage/newer-version': {
      title: 'Vos projets nécessitent un Stepveil plus récent',
      remedy:
        'Ils proviennent d’une version ultérieure et n’ont pas été modifiés. Mettez l’app à jour pour les ouvrir.',
    },
    'storage/not-found': {
      title: 'Cet élément n’existe plus',
      remedy: 'Revenez en arrière et choisissez-en un autre.',
    },
    'storage/write-failed': {
      title: 'Stepveil n’a pas pu écrire sur cet appareil',
      remedy: 'Vérifiez l’espace disponible, puis réessayez.',
    },
    'transcription/failed': {
      title: 'La narration n’a pas pu être transcrite',
      remedy: 'Votre enregistrement est intact. Réessayez.',
    },
    'video/missing': {
      title: 'La vidéo de l’enregistrement est introuvable',
      remedy:
        'Elle n’est plus sur cet appareil. Faites un nouvel enregistrement.',
    },
    'video/too-long': {
      title: 'Cet enregistrement dépasse 65 minutes',
      remedy:
        'Il est conservé, mais ne peut pas devenir un guide. Enregistrez en plusieurs parties.',
    },
    'video/unreadable': {
      title: 'Cette vidéo est illisible',
      remedy:
        'Le fichier est peut-être endommagé. Réessayez ou faites un nouvel enregistrement.',
    },
    'wording/failed': {
      title: 'La formulation n’a pas pu être améliorée',
      remedy: 'Vos étapes sont intactes. Réessayez ou modifiez-les vous-même.',
    },
  },
  captureChecks: {
    deviceReady: 'Prêt à enregistrer',
    deviceUnsupported:
      'Cet appareil ne peut pas enregistrer son écran. Utilisez un téléphone ou une tablette.',
    storageFree: '{{size}} libres',
    storageLow:
      'Seulement {{size}} libres. Un long enregistrement peut s’arrêter plus tôt.',
    storageFull:
      'Seulement {{size}} libres. Il faut {{requiredSize}} pour enregistrer.',
    microphoneOff: 'La narration est désactivée',
    microphoneGranted: 'Prêt pour la narration',
    microphoneDenied: 'Non autorisé. Enregistrement sans narration.',
    photosGranted: 'Peut enregistrer les exports',
    photosRequestable: 'Demandé au premier enregistrement d’un export',
    photosDenied: 'Non autorisé. Vous pouvez toujours partager les exports.',
    availability: {
      available: 'Disponible',
      restricted:
        'Restreint sur cet appareil. Autorisez l’enregistrement de l’écran dans les réglages du système.',
      busy: 'L’écran est déjà enregistré ou recopié. Arrêtez d’abord cette opération.',
      broadcasting:
        'Stepveil enregistre une autre app. Arrêtez d’abord cet enregistrement.',
    },
  },
  notifications: {
    processingDone: 'Votre guide est prêt',
    processingFailed: 'Votre guide n’a pas pu être créé',
    exportDone: 'Votre export est prêt',
    exportFailed: 'Votre export n’a pas abouti',
    channelName: 'Guides et exports terminés',
  },
  processing: {
    defaultProjectTitle: 'Enregistrement d’écran',
    defaultStepTitle: 'Nouvelle étape',
  },
  projects: {
    empty: {
      title: 'Aucun enregistrement',
      message:
        'Enregistrez votre écran une fois et obtenez un guide pas à pas qui masque vos informations privées.',
      privacyNote: 'Tout reste sur cet appareil',
      pendingTitle: 'Votre premier guide est à portée de main',
      pendingMessage:
        'Importez un enregistrement et Stepveil le transforme en étapes.',
    },
    search: {
      placeholder: 'Rechercher titres et étapes',
      clear: 'Effacer la recherche',
      noResultsTitle: 'Aucun projet correspondant',
      noResultsMessage:
        'Aucun titre ni aucune étape ne contient «\u00a0{{query}}\u00a0». Vérifiez l’orthographe ou essayez moins de mots.',
      showAll: 'Afficher tous les projets',
    },
    sort: {
      title: 'Trier les projets',
      orders: {
        newest: 'Plus récents d’abord',
        oldest: 'Plus anciens d’abord',
        title: 'Titre, de A à Z',
        duration: 'Plus longs d’abord',
      },
    },
    status: {
      recording: 'Enregistrement',
      importing: 'Importation',
      processing: 'Traitement',
      ready: 'Prêt',
      failed: 'Échec',
    },
    totals: {
      projects_one: '<figure>{{count, number}}</figure> projet',
      projects_other: '<figure>{{count, number}}</figure> projets',
      steps_one: '<figure>{{count, number}}</figure> étape',
      steps_other: '<figure>{{count, number}}</figure> étapes',
      duration: '<figure>{{duration}}</figure> de vidéo',
      size: '<figure>{{size}}</figure>\u00a0sur\u00a0cet\u00a0appareil',
    },
    import: {
      ready_one: 'Un enregistrement est prêt à importer',
      ready_other: '{{count}} enregistrements sont prêts à importer',
      withNarration: 'avec narration',
      import: 'Importer',
      importAll: 'Tout importer',
      importing: 'Importation…',
      done: 'Enregistrement importé',
      failed: 'L’importation n’a pas abouti',
      discard: 'Supprimer',
      discardTitle: 'Supprimer cet enregistrement\u00a0?',
      discardMessage:
        'Sa vidéo sera supprimée de cet appareil. Cette action est définitive.',
    },
    interrupted: {
      title_one: 'Un enregistrement a été interrompu',
      title_other: '{{count}} enregistrements ont été interrompus',
      message: 'Stepveil pourra peut-être réparer ce qui a été enregistré.',
      openSettings: 'Réparer dans Réglages',
    },
    unreadable: {
      title_one: 'Un projet ne peut pas être ouvert',
      title_other: '{{count}} projets ne peuvent pas être ouverts',
      message:
        'Les données enregistrées sont endommagées. Les fichiers sont conservés jusqu’à leur suppression et vos autres projets sont intacts.',
      deleteTitle_one: 'Supprimer le projet endommagé\u00a0?',
      deleteTitle_other: 'Supprimer {{count}} projets endommagés\u00a0?',
      deleteMessage_one:
        'Son enregistrement et ses exports seront supprimés. Cette action est définitive.',
      deleteMessage_other:
        'Leurs enregistrements et exports seront supprimés. Cette action est définitive.',
    },
  },
  record: {
    checksHeading: 'Avant de commencer',
    checks: {
      device: 'Appareil',
      storage: 'Stockage',
      micPermission: 'Micro',
      photoPermission: 'Photos',
      replayKit: 'Capture vidéo',
    },
    results: {
      pending: 'Vérification',
      pass: 'Correct',
      warn: 'Avertissement',
      fail: 'Échec',
    },
    remedies: {
      requestMicrophone: 'Autoriser',
      openSystemSettings: 'Réglages',
      manageStorage: 'Gérer',
      checkAgain: 'Revérifier',
    },
    narrationHeading: 'Narration',
    microphoneNarration: 'Narration au micro',
    transcriptionLanguage: 'Langue de transcription',
    recordOtherApp: 'Enregistrer une autre app',
    recordInApp: 'Enregistrer dans l’app',
    stop: 'Arrêter',
    stopRecording: 'Arrêter l’enregistrement',
    saving: 'Sauvegarde…',
    active: {
      title: 'Enregistrement en cours',
      message:
        'Tout ce que vous faites dans Stepveil est enregistré. Touchez Arrêter pour terminer.',
      withNarration: 'Avec narration',
      withoutNarration: 'Sans narration',
    },
    broadcast: {
      title: 'Votre écran est enregistré',
      message:
        'Cela inclut toutes les apps ouvertes et les notifications affichées.',
      question: 'Vous enregistrez une autre app\u00a0?',
      openApp: 'Ouvrez l’app et suivez les étapes.',
      stopIos: 'Pour arrêter, touchez l’indicateur rouge en haut de l’écran.',
      stopAndroid:
        'Pour arrêter, utilisez la notification de Stepveil ou verrouillez l’écran.',
      comeBack: 'Revenez dans Projets et importez l’enregistrement.',
      microphoneIos:
        'Pour une autre app, touchez aussi Micro dans la fenêtre qui s’ouvre.',
    },
    interrupted: {
      title: 'Votre dernier enregistrement s’est arrêté plus tôt',
      saved: 'Tout ce qui précède est conservé.',
      reasons: {
        background: 'Vous avez quitté Stepveil.',
        interruption: 'Votre appareil l’a interrompu.',
        lowStorage: 'Le stockage était presque plein.',
        lengthLimit: 'Il a atteint la limite de 60 minutes.',
      },
    },
  },
  settings: {
    defaultsHeading: 'Par défaut',
    language: 'Langue des guides',
    videoShape: 'Format vidéo',
    videoFormats: {
      mp4Landscape: 'Paysage',
      mp4Portrait: 'Portrait',
      mp4Square: 'Carré',
    },
    refineWording: 'Améliorer la formulation',
    refineWordingDetail: 'Utilise le modèle de langage de cet appareil',
    storage: {
      heading: 'Stockage',
      used: '{{size}} utilisés',
      measuring: 'Calcul…',
      failed: 'Le stockage n’a pas pu être calculé',
      videoBytes: 'Vidéos',
      exportBytes: 'Exports',
      imageBytes: 'Images',
    },
    interrupted: {
      title: 'Enregistrement interrompu',
      message:
        'Il s’est arrêté avant la fin de sa sauvegarde. La réparation conserve la partie lisible.',
      unreadable:
        'Aucune partie n’est lisible\u00a0: il est irréparable. Supprimez-le pour libérer de l’espace.',
      repair: 'Réparer',
      repaired: 'Réparé et prêt à importer',
      show: 'Afficher',
      deleteTitle: 'Supprimer cet enregistrement\u00a0?',
    },
    aboutHeading: 'À propos de Stepveil {{appVersion}}',
    deleteAll: {
      button: 'Supprimer toutes les données',
      title: 'Supprimer toutes les données\u00a0?',
      message:
        'Tous les enregistrements, guides et exports de Stepveil seront supprimés et vos réglages réinitialisés. Les fichiers partagés ou enregistrés ailleurs y restent. Cette action est définitive.',
      confirm: 'Tout supprimer',
      done: 'Toutes les données sont supprimées',
    },
    licenses: {
      title: 'Licences open source',
      introduction:
        'Stepveil repose sur ces logiciels. Merci à celles et ceux qui les ont créés.',
    },
    privacy: {
      title: 'Confidentialité',
      heading: 'Comment vos données restent privées',
      storage: {
        title: 'Uniquement sur cet appareil',
        message:
          'Enregistrements, transcriptions, guides et exports restent dans Stepveil. Ils sont exclus des sauvegardes\u00a0: exportez ce que vous voulez garder.',
      },
      network: {
        title: 'Ni compte ni suivi',
        message:
          'Stepveil n’a ni publicité ni mesure d’audience, n’envoie rien et fonctionne hors ligne.',
      },
      analysis: {
        title: 'Analyse sur l’appareil',
        message:
          'La voix, le texte à l’écran et la formulation sont traités par votre appareil.',
      },
      masks: {
        title: 'Les masques protègent vos exports',
        message:
          'Les masques acceptés sont incrustés dans les vidéos et images exportées. L’enregistrement d’origine n’est jamais modifié.',
      },
      sharing: {
        title: 'Vous décidez quoi partager',
        message:
          'Un fichier ne quitte Stepveil que si vous le partagez ou l’enregistrez.',
      },
      limits:
        'Stepveil recherche les e-mails, numéros de téléphone et de carte, IBAN et longs jetons. Masquez vous-même noms, adresses et visages.',
    },
  },
  player: {
    play: 'Lire',
    pause: 'Pause',
    position: 'Position de lecture',
    previousFrame: 'Image précédente',
    nextFrame: 'Image suivante',
    enterFullScreen: 'Plein écran',
    exitFullScreen: 'Quitter le plein écran',
    zoomIn: 'Zoom avant',
    zoomOut: 'Zoom arrière',
    zoomedVideo: 'Vidéo agrandie',
    loadingVideo: 'Chargement de la vidéo',
    reloadVideo: 'Recharger la vidéo',
    videoUnavailable: 'La vidéo n’est pas disponible',
    useCurrentTime: 'Position actuelle',
    edges: {
      startMs: 'Début',
      endMs: 'Fin',
    },
    rectActions: {
      moveUp: 'Déplacer vers le haut',
      moveDown: 'Déplacer vers le bas',
      moveLeft: 'Déplacer vers la gauche',
      moveRight: 'Déplacer vers la droite',
      increaseWidth: 'Élargir',
      decreaseWidth: 'Rétrécir',
      increaseHeight: 'Augmenter la hauteur',
      decreaseHeight: 'Réduire la hauteur',
    },
  },
  projectDetail: {
    panels: {
      overview: 'Projet',
      transcript: 'Transcription',
      trim: 'Raccourcir',
    },
    export: 'Exporter',
    narrated: 'avec\u00a0narration',
    showStep: 'Étape {{number}}\u00a0: {{title}}',
    sentenceCount_one: '{{count}} phrase',
    sentenceCount_other: '{{count}} phrases',
    transcriptHint:
      'Touchez une phrase pour y accéder. Les données privées détectées sont masquées dans les exports.',
    title: {
      label: 'Titre',
      edit: 'Modifier le titre',
      empty: 'Saisissez un titre.',
      tooLong: 'Utilisez au plus {{limit}} caractères.',
    },
    menu: {
      title: 'Options du projet',
      trim: 'Raccourcir l’enregistrement',
      trimDescription: 'Exclure le début ou la fin des exports',
      reprocess: 'Traiter à nouveau',
      reprocessDescription: 'Rechercher à nouveau étapes et données privées',
      waitForExport: 'Disponible une fois l’export terminé',
      delete: 'Supprimer le projet',
    },
    reprocess: {
      title: 'Traiter à nouveau l’enregistrement\u00a0?',
      message:
        'Les étapes non modifiées sont remplacées. Vos étapes modifiées et vos choix de confidentialité sont conservés.',
    },
    processing: {
      title: 'Création de votre guide',
      queued: 'En attente',
      importing: 'Importation',
      hint: 'Vous pouvez continuer à utiliser Stepveil.',
      percent: '{{percent}}\u00a0%',
      foundCount_one: '{{count}} résultat',
      foundCount_other: '{{count}} résultats',
      timeLeft: {
        seconds: 'Encore {{amount}} s environ',
        minutes: 'Encore {{amount}} min environ',
      },
      stages: {
        transcription: 'Transcrire la narration',
        interactions: 'Détecter les actions',
        sensitiveText: 'Repérer le texte sensible',
        steps: 'Créer les étapes',
      },
      statuses: {
        pending: 'en attente',
        running: 'en cours',
        done: 'terminé',
      },
    },
    notes: {
      noNarration: 'Enregistré sans narration',
      noSpeech: 'Aucune parole détectée',
      transcriptionUnsupported:
        'Ignorée\u00a0: cet appareil ne transcrit pas cette langue',
      noInteractions: 'Aucun appui ni défilement détecté',
    },
    links: {
      guide: 'Guide',
      guideDescription: 'Modifier et réorganiser',
      hiddenCount_one: '{{count}} masqué',
      hiddenCount_other: '{{count}} masqués',
      nothingHidden: 'Rien de masqué',
      nothingFound: 'Rien trouvé. Vérifiez vous-même.',
      trimmed: 'Raccourci pour l’export',
    },
    trim: {
      summary: '{{length}} conservé sur {{total}}',
      excludedStepCount_one: '{{count}} étape exclue',
      excludedStepCount_other: '{{count}} étapes exclues',
      explanation:
        'S’applique à tous les exports, étapes et transcription comprises. L’original reste intact.',
      reset: 'Réinitialiser',
      startHandle: 'Début de l’extrait',
      endHandle: 'Fin de l’extrait',
    },
    stopReasons: {
      background:
        'L’enregistrement s’est arrêté quand vous avez quitté Stepveil. Pour les autres apps, utilisez «\u00a0Enregistrer une autre app\u00a0».',
      interruption:
        'L’enregistrement a été interrompu, par exemple par un appel. Tout ce qui précède est conservé.',
      lowStorage:
        'L’enregistrement s’est arrêté, car le stockage était presque plein. Tout ce qui précède est conservé.',
      lengthLimit:
        'L’enregistrement s’est arrêté à la limite de 60 minutes. Lancez-en un autre pour la suite.',
    },
    corruptRecords: {
      title_one: '{{count}} élément enregistré est illisible',
      title_other: '{{count}} éléments enregistrés sont illisibles',
      message:
        'Le reste est intact. Vérifiez le guide et les masques avant d’exporter.',
    },
  },
  guideEditor: {
    title: 'Guide',
    stepList: 'Étapes',
    storyboard: 'Storyboard',
    stepNumber: 'Étape {{number}}',
    stepPosition: 'Étape {{number}} sur {{total}}',
    previousStep: 'Étape précédente',
    nextStep: 'Étape suivante',
    screenshot: 'Capture de l’étape {{number}}',
    viewScreenshot: 'Voir la capture de l’étape {{number}}',
    actions: {
      add: 'Ajouter',
      select: 'Sélectionner',
      refine: 'Reformuler',
      regenerate: 'Régénérer',
    },
    marks: {
      edited: 'Modifiée',
      trimmed: 'Exclue',
      unsaved: 'À corriger',
    },
    step: {
      titleLabel: 'Titre',
      instructionLabel: 'Instruction',
      titlePlaceholder: 'Nommez cette étape',
      instructionPlaceholder: 'Décrivez ce qu’il faut faire ici',
      emptyTitle: 'Saisissez un titre. D’ici là, l’étape garde le précédent.',
      tooLong_one:
        'Trop long pour être enregistré. Retirez {{count}} caractère.',
      tooLong_other:
        'Trop long pour être enregistré. Retirez {{count}} caractères.',
      trimmedNotice:
        'Cette étape se trouve dans une partie coupée de l’enregistrement. Elle n’est donc pas exportée.',
      options: 'Options de l’étape',
      moveEarlier: 'Déplacer avant',
      moveLater: 'Déplacer après',
      moved: 'Déplacée en position {{number}}',
      delete: 'Supprimer l’étape',
    },
    deleted_one: 'Étape supprimée',
    deleted_other: '{{count}} étapes supprimées',
    unsaved: {
      title: 'L’étape {{number}} contient du texte non enregistré',
      message:
        'Si vous quittez maintenant, le guide garde le dernier texte enregistré.',
      fixFirst:
        'L’étape {{number}} contient du texte non enregistré. Corrigez-le d’abord.',
      showStep: 'Voir l’étape',
      discard: 'Abandonner et quitter',
    },
    selection: {
      title: 'Sélectionner des étapes',
      count_one: '{{count}} sélectionnée',
      count_other: '{{count}} sélectionnées',
      cancel: 'Annuler la sélection',
      selectAll: 'Tout sélectionner',
      deselectAll: 'Tout désélectionner',
      hintTitle: 'Fusionner ou supprimer des étapes',
      hint: 'Sélectionnez au moins deux étapes pour voir le résultat de leur fusion.',
    },
    merge: {
      action: 'Fusionner',
      actionWithCount: 'Fusionner {{count}} étapes',
      preview: 'Après la fusion',
      done: '{{count}} étapes fusionnées',
    },
    progress: {
      refinement: 'Reformulation en cours',
      regeneration: 'Régénération du guide',
      update: 'Mise à jour du guide',
    },
    refine: {
      done_one: '{{count}} étape reformulée',
      done_other: '{{count}} étapes reformulées',
      unchanged: 'Rien à modifier. La formulation est déjà claire.',
    },
    regenerate: {
      title: 'Régénérer le guide\u00a0?',
      message:
        'Toutes les étapes seront remplacées par de nouvelles, créées à partir de l’enregistrement.',
      messageWithEdits_one:
        'L’étape que vous avez modifiée est conservée. Les autres seront recréées à partir de l’enregistrement.',
      messageWithEdits_other:
        'Les {{count}} étapes que vous avez modifiées sont conservées. Les autres seront recréées à partir de l’enregistrement.',
      done: 'Guide régénéré',
      noSteps:
        'Aucune étape n’a été trouvée dans cet enregistrement. Ajoutez-les vous-même.',
    },
    frame: {
      addTitle: 'Ajouter une étape',
      change: 'Changer d’image',
      hint: 'Choisissez l’image de cette étape.',
      confirm: 'Utiliser cette image',
    },
    highlight: {
      title: 'Repère',
      area: 'Zone du repère',
      move: 'Déplacer le repère',
      add: 'Ajouter un repère',
      remove: 'Retirer',
      removed: 'Repère retiré',
      moveHint:
        'Faites glisser le repère pour le déplacer, ou un coin pour le redimensionner.',
      drawHint:
        'Faites glisser le doigt sur l’image pour signaler l’essentiel de cette étape.',
    },
    preview: {
      open: 'Aperçu du guide',
      title: 'Aperçu',
      document: 'Guide HTML',
      loadingTitle: 'Préparation de l’aperçu',
      loadingMessage:
        'Vous verrez le guide comme vos lecteurs, avec les masques appliqués.',
      unreviewed_one:
        '{{count}} suggestion n’est pas vérifiée et reste donc visible.',
      unreviewed_other:
        '{{count}} suggestions ne sont pas vérifiées et restent donc visibles.',
      emptyTitle: 'Rien à afficher',
      emptyMessage:
        'La partie exportée de l’enregistrement n’a aucune étape. Ajoutez-en une ou modifiez la coupe.',
    },
    empty: {
      title: 'Aucune étape pour l’instant',
      message:
        'Ajoutez une étape à partir de n’importe quelle image, ou laissez Stepveil recréer le guide.',
    },
    notReady: {
      title: 'Création de votre guide',
      message: 'Les étapes apparaîtront ici une fois l’enregistrement traité.',
      failedTitle: 'Le guide n’a pas pu être créé',
    },
  },
  privacyReview: {
    title: 'Confidentialité',
    accept: 'Accepter',
    reject: 'Refuser',
    acceptItem: 'Accepter {{name}}',
    rejectItem: 'Refuser {{name}}',
    acceptAll: 'Tout accepter',
    allReviewed: 'Tout est vérifié',
    addRegion: 'Ajouter une zone',
    regionTitle: 'Zone {{number}}',
    regionDeleted: 'Zone supprimée',
    maskShortened: 'Masque raccourci',
    appearanceCount_one: '{{count}} apparition',
    appearanceCount_other: '{{count}} apparitions',
    appearanceTitle: 'Apparition {{number}}',
    appearancePosition: 'apparition {{number}} sur {{total}}',
    followsText: 'suit le texte',
    selectedMask: 'Masque sélectionné',
    startHandle: 'Début du masque',
    endHandle: 'Fin du masque',
    backToList: 'Tous les masques',
    style: 'Style du masque',
    styleChanged: 'Modifié pour cette apparition',
    applyToAll: 'Pour toutes',
    nothingFound: 'Aucun texte sensible trouvé',
    checkManually:
      'Regardez la vidéo et ajoutez une zone sur tout élément privé\u00a0: noms, adresses ou photos.',
    styles: {
      blur: 'Flou',
      solid: 'Opaque',
    },
    states: {
      accepted: 'Masqué',
      rejected: 'Visible',
      mixed: 'En partie',
    },
    patterns: {
      email: 'E-mail',
      phone: 'Téléphone',
      cardNumber: 'Carte',
      iban: 'IBAN',
      token: 'Jeton',
      customText: 'Votre mot',
      manual: 'Manuel',
    },
    drawing: {
      instruction: 'Faites glisser sur la zone à masquer.',
      addCentered: 'Placer au centre',
    },
    follow: {
      title: 'Suivre le contenu',
      on: 'se déplace avec lui',
      off: 'reste fixe',
      progress: 'suivi, {{percent}}\u00a0%',
    },
    terms: {
      open: 'Rechercher et masquer du texte',
      title: 'Masquer un nom ou un mot',
      description: 'Partout où il apparaît',
      explanation:
        'Il est masqué dans la vidéo et le texte exporté, sans tenir compte des majuscules ni des accents.',
      label: 'Nom ou mot',
      submit: 'Rechercher et masquer',
      invalid: 'Saisissez un mot ou un nombre de {{limit}} caractères au plus.',
      searching: 'Recherche en cours',
      found_one: '«\u00a0{{term}}\u00a0» a été trouvé une fois et masqué.',
      found_other:
        '«\u00a0{{term}}\u00a0» a été trouvé {{count}} fois et masqué.',
      noMatchTitle: '«\u00a0{{term}}\u00a0» est introuvable à l’écran',
      noMatchMessage:
        'Il est tout de même retiré du texte exporté. Si vous le voyez dans la vidéo, ajoutez une zone dessus.',
      textOnly: 'Introuvable à l’écran',
      remove: 'Ne plus masquer «\u00a0{{term}}\u00a0»',
      removed: '«\u00a0{{term}}\u00a0» n’est plus masqué',
    },
    notReady: {
      title: 'Recherche de données privées',
      message:
        'Les suggestions apparaîtront ici une fois l’enregistrement traité.',
      failedTitle: 'Cet enregistrement n’a pas été analysé',
    },
    corruptMasks: {
      title_one: '{{count}} masque est illisible et ne sera pas appliqué',
      title_other:
        '{{count}} masques sont illisibles et ne seront pas appliqués',
    },
  },
  exportScreen: {
    title: 'Export',
    video: 'Vidéo',
    documents: 'Documents',
    preview: 'Aperçu',
    export: 'Exporter',
    exportCount_one: 'Exporter {{count}} fichier',
    exportCount_other: 'Exporter {{count}} fichiers',
    chooseFormat: 'Choisissez un format',
    failureCount_one: '{{count}} export n’a pas abouti',
    failureCount_other: '{{count}} exports n’ont pas abouti',
    trimmed:
      'L’enregistrement est raccourci. Les exports vont de {{start}} à {{end}}.',
    formats: {
      mp4Landscape: 'Vidéo paysage',
      mp4Portrait: 'Vidéo portrait',
      mp4Square: 'Vidéo carrée',
      html: 'Guide HTML',
      pdf: 'Manuel PDF',
      markdown: 'Markdown',
      screenshots: 'Captures',
      zip: 'Dossier d’assistance ZIP',
    },
    noSteps: {
      title: 'Les documents nécessitent au moins une étape',
      message:
        'Ajoutez-en une au guide. Les vidéos et le dossier d’assistance n’en ont pas besoin.',
      trimmedMessage:
        'Toutes les étapes sont dans la partie coupée. Conservez un extrait plus long ou ajoutez une étape.',
      openGuide: 'Ouvrir le guide',
    },
    masks: {
      title: 'Appliquer les masques',
      off: 'Les informations privées seront visibles',
      offMessage:
        'Sans masques, les vidéos et les images montrent tout l’écran et aucune parole n’est coupée. Le texte écrit reste expurgé.',
    },
    sound: {
      title: 'Inclure le son',
      unavailable: 'Cet enregistrement n’a pas de son',
      removed: 'Les vidéos seront muettes',
      unchecked: 'Informations privées non recherchées',
      redacted: 'Les informations privées détectées sont coupées',
      unchanged: 'Tel qu’enregistré',
    },
    report: {
      optional: 'Facultatif',
      added: 'Ajouté',
      formats: 'pour Markdown et ZIP',
      explanation:
        'Ce texte ouvre le rapport Markdown et le dossier d’assistance, avec le modèle de votre appareil et la version du système. Les informations privées détectées sont expurgées.',
      placeholders: {
        actualBehavior:
          'Par exemple\u00a0: l’app s’est figée quand j’ai touché Enregistrer.',
        expectedBehavior:
          'Par exemple\u00a0: mes modifications sont enregistrées.',
      },
      tooLong:
        'Trop long pour être enregistré. Utilisez {{limit}} caractères au maximum.',
      discardTitle: 'Abandonner les dernières modifications\u00a0?',
      discardMessage:
        'Elles n’ont pas pu être enregistrées. Le rapport conserve le texte précédent.',
      discard: 'Abandonner',
    },
    unreviewed: {
      title_one: '{{count}} suggestion reste à vérifier',
      title_other: '{{count}} suggestions restent à vérifier',
      message:
        'Stepveil a trouvé des informations qui semblent privées. Elles restent visibles si vous ne les masquez pas.',
      corruptMessage:
        'Un masque illisible ne cache rien. Vérifiez la vidéo et ajoutez les zones manquantes.',
      hideAll: 'Tout masquer et exporter',
      review: 'Vérifier',
      keepVisible: 'Exporter sans masquer',
    },
    narration: {
      title: 'La narration n’a pas été vérifiée',
      message:
        'Elle n’a pas pu être transcrite\u00a0: Stepveil ne peut donc pas couper les informations privées prononcées.',
      remove: 'Retirer le son',
      keep: 'Garder le son',
    },
    progress: {
      label: 'Progression de l’export',
      queued: 'En attente',
      running: 'Export en cours…',
      position: 'Export {{number}} sur {{total}}',
    },
    past: {
      title: 'Exports précédents',
      masked: 'masqué',
      share: 'Partager',
      save: 'Enregistrer dans un dossier',
      saveAsZip: 'En un seul fichier ZIP',
      saved: 'Copie enregistrée',
      shareItem: 'Partager {{name}}',
      retryItem: 'Réessayer {{name}}',
      deleteItem: 'Supprimer {{name}}',
      itemOptions: 'Enregistrer ou supprimer {{name}}',
      shareAnyway: 'Partager quand même',
      saveAnyway: 'Enregistrer quand même',
      deleteTitle: 'Supprimer cet export\u00a0?',
      deleteMessage:
        'Votre projet est conservé, tout comme les copies déjà partagées ou enregistrées.',
    },
    outdated: {
      title: 'Créé avant la modification des masques',
      message:
        'Cet export peut montrer des informations que vous avez masquées depuis. Exportez à nouveau pour utiliser les masques actuels.',
      exportAgain: 'Exporter à nouveau',
    },
    unmasked: {
      label: 'Sans masques',
      title: 'Les masques étaient désactivés pour cet export',
      message:
        'Toute personne qui l’ouvre voit tout ce qui était à l’écran, y compris les informations privées.',
      exportAgain: 'Exporter avec les masques',
      retry: 'Exporter sans les masques',
    },
  },
  steps: {
    quotedLabel: '«\u00a0{{label}}\u00a0»',
    projectTitle: '{{first}}\u00a0: {{last}}',
    onScreen: 'Sur l’écran {{screen}}, {{verb}} {{rest}}.',
    tap: 'appuyez sur {{target}}',
    tapAt: 'appuyez sur {{target}} {{position}}',
    target: {
      highlighted: 'la zone encadrée',
      neighbor: 'l’élément à côté de {{label}}',
      email: 'l’adresse e-mail',
      phone: 'le numéro de téléphone',
    },
    position: {
      topLeft: 'en haut à gauche',
      top: 'en haut',
      topRight: 'en haut à droite',
      left: 'à gauche',
      middle: 'au centre',
      right: 'à droite',
      bottomLeft: 'en bas à gauche',
      bottom: 'en bas',
      bottomRight: 'en bas à droite',
    },
    screenOpens: 'L’écran {{screen}} s’ouvre.',
    enter: 'Saisissez vos informations',
    enterIn: 'Saisissez vos informations dans {{label}}',
    fillIn: 'remplissez le champ {{label}}',
    fillInHighlighted: 'remplissez le champ encadré',
    scroll: {
      up: 'faites défiler vers le haut',
      down: 'faites défiler vers le bas',
      left: 'balayez vers la droite',
      right: 'balayez vers la gauche',
    },
    scrollTo: '{{scroll}} jusqu’à {{label}}',
    scrollUntil: '{{scroll}} jusqu’à voir {{label}}',
    scrollForMore: '{{scroll}} pour voir la suite',
    open: 'Ouvrez {{screen}}',
    continue: 'Accédez à la vue suivante',
    goFrom: 'Allez de {{screen}} à la vue illustrée.',
    goToPictured: 'Accédez à la vue illustrée.',
    back: 'Revenez en arrière',
    backTo: 'Revenez à {{screen}}',
    leave: 'Fermez l’écran {{screen}} pour revenir où vous étiez.',
    returnToPictured: 'Revenez à la vue illustrée.',
    rotate: 'Faites pivoter votre appareil',
    result: 'Vérifiez le résultat',
    view: 'Vérifiez l’écran',
    compare: 'Vérifiez que votre écran ressemble à l’image.',
    compareScreen: 'Vérifiez que l’écran {{screen}} ressemble à l’image.',
  },
  documents: {
    stepCount_one: '{{count}} étape',
    stepCount_other: '{{count}} étapes',
    duration_one: 'Environ {{count}} minute',
    duration_other: 'Environ {{count}} minutes',
    contents: 'Sommaire',
    zoomAlt: 'Gros plan de l’étape {{number}}',
    screenAlt: 'Écran entier de l’étape {{number}}',
    pageNumber: 'Page {{number}} sur {{total}}',
    madeWith: 'Créé avec Stepveil',
    overviewTitle: 'Écran de l’enregistrement',
    steps: 'Étapes',
    transcript: 'Transcription',
    problemReport: 'Rapport de problème',
    actualBehavior: 'Ce qui s’est passé',
    expectedBehavior: 'Ce qui était attendu',
    deviceInfo: 'Informations sur l’appareil',
    deviceModel: 'Appareil',
    operatingSystem: 'Système d’exploitation',
    recordedOn: 'Enregistré le',
    length: 'Durée',
    fileSuffixes: {
      mp4Landscape: 'paysage',
      mp4Portrait: 'portrait',
      mp4Square: 'carré',
      html: 'guide',
      pdf: 'manuel',
      markdown: 'rapport',
      screenshots: 'captures',
      zip: 'dossier assistance',
    },
  },
} satisfies typeof en;
