export default {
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
};
