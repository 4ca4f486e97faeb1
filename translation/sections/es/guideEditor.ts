export default {
  title: 'Guía',
  stepList: 'Pasos',
  storyboard: 'Guion gráfico',
  stepNumber: 'Paso {{number}}',
  stepPosition: 'Paso {{number}} de {{total}}',
  previousStep: 'Paso anterior',
  nextStep: 'Paso siguiente',
  screenshot: 'Captura del paso {{number}}',
  viewScreenshot: 'Ver la captura del paso {{number}}',
  actions: {
    add: 'Añadir paso',
    select: 'Seleccionar',
    refine: 'Mejorar texto',
    regenerate: 'Regenerar',
  },
  marks: {
    edited: 'Editado',
    trimmed: 'Recortado',
    unsaved: 'Sin guardar',
  },
  step: {
    titleLabel: 'Título',
    instructionLabel: 'Instrucción',
    titlePlaceholder: 'Ponle nombre a este paso',
    instructionPlaceholder: 'Describe qué hay que hacer aquí',
    emptyTitle:
      'Escribe un título. Hasta entonces, el paso conserva el anterior.',
    tooLong_one: 'Demasiado largo para guardar. Quita {{count}} carácter.',
    tooLong_other: 'Demasiado largo para guardar. Quita {{count}} caracteres.',
    trimmedNotice:
      'Este paso está en una parte recortada de la grabación, así que no se exporta.',
    options: 'Opciones del paso',
    moveEarlier: 'Mover antes',
    moveLater: 'Mover después',
    moved: 'Movido a la posición {{number}}',
    delete: 'Eliminar paso',
  },
  deleted_one: 'Paso eliminado',
  deleted_other: '{{count}} pasos eliminados',
  unsaved: {
    title: 'El paso {{number}} tiene texto sin guardar',
    message: 'Si sales ahora, la guía conserva el último texto guardado.',
    fixFirst: 'El paso {{number}} tiene texto sin guardar. Corrígelo primero.',
    showStep: 'Ver paso',
    discard: 'Descartar y salir',
  },
  selection: {
    title: 'Seleccionar pasos',
    count_one: '{{count}} seleccionado',
    count_other: '{{count}} seleccionados',
    cancel: 'Cancelar selección',
    selectAll: 'Seleccionar todo',
    deselectAll: 'Anular selección',
    hintTitle: 'Combina o elimina pasos',
    hint: 'Selecciona dos o más pasos para ver cómo quedan combinados.',
  },
  merge: {
    action: 'Combinar',
    actionWithCount: 'Combinar {{count}} pasos',
    preview: 'Después de combinar',
    done: '{{count}} pasos combinados',
  },
  progress: {
    refinement: 'Mejorando el texto',
    regeneration: 'Regenerando la guía',
    update: 'Actualizando la guía',
  },
  refine: {
    done_one: 'Texto mejorado en {{count}} paso',
    done_other: 'Texto mejorado en {{count}} pasos',
    unchanged: 'No hay nada que cambiar. El texto ya es claro.',
  },
  regenerate: {
    title: '¿Regenerar la guía?',
    message:
      'Todos los pasos se sustituyen por otros creados a partir de la grabación.',
    messageWithEdits_one:
      'El paso que editaste se conserva. Los demás se sustituyen por otros creados a partir de la grabación.',
    messageWithEdits_other:
      'Los {{count}} pasos que editaste se conservan. Los demás se sustituyen por otros creados a partir de la grabación.',
    done: 'Guía regenerada',
    noSteps: 'No se encontraron pasos en esta grabación. Añádelos tú.',
  },
  frame: {
    addTitle: 'Añadir paso',
    change: 'Cambiar fotograma',
    hint: 'Elige el fotograma de este paso.',
    confirm: 'Usar este fotograma',
  },
  highlight: {
    title: 'Resaltado',
    area: 'Zona resaltada',
    move: 'Mover resaltado',
    add: 'Resaltar',
    remove: 'Quitar',
    removed: 'Resaltado eliminado',
    moveHint:
      'Arrastra el resaltado para moverlo o una esquina para cambiar su tamaño.',
    drawHint:
      'Arrastra sobre la imagen para resaltar lo importante de este paso.',
  },
  preview: {
    open: 'Vista previa de la guía',
    title: 'Vista previa',
    document: 'Guía HTML',
    loadingTitle: 'Preparando la vista previa',
    loadingMessage:
      'Verás la guía como tus lectores, con las máscaras aplicadas.',
    unreviewed_one: '{{count}} sugerencia está sin revisar y aún no se oculta.',
    unreviewed_other:
      '{{count}} sugerencias están sin revisar y aún no se ocultan.',
    emptyTitle: 'No hay nada que mostrar',
    emptyMessage:
      'La parte exportada de la grabación no tiene pasos. Añade uno o cambia el recorte.',
  },
  empty: {
    title: 'Aún no hay pasos',
    message:
      'Añade un paso desde cualquier fotograma o deja que Stepveil vuelva a crear la guía.',
  },
  notReady: {
    title: 'Creando tu guía',
    message: 'Los pasos aparecerán aquí cuando se procese la grabación.',
    failedTitle: 'No se pudo crear la guía',
  },
};
