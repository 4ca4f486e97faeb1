export default {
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
};
