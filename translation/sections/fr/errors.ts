export default {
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
    remedy: 'Supprimez d’anciens exports ou projets, puis exportez à nouveau.',
  },
  'export/unreviewed': {
    title: 'Des suggestions restent à vérifier',
    remedy: 'Acceptez-les ou refusez-les, puis exportez à nouveau.',
  },
  'guide/merge-too-long': {
    title: 'Ces étapes sont trop longues pour être fusionnées',
    remedy: 'Raccourcissez leurs instructions ou sélectionnez moins d’étapes.',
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
};
