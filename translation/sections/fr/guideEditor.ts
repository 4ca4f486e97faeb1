export default {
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
    tooLong_one: 'Trop long pour être enregistré. Retirez {{count}} caractère.',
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
};
