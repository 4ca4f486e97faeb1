import type en from './en';

export default {
  common: {
    back: 'Atrás',
    cancel: 'Cancelar',
    close: 'Cerrar',
    closeSheet: 'Cerrar panel',
    delete: 'Eliminar',
    done: 'Listo',
    open: 'Abrir',
    retry: 'Reintentar',
    undo: 'Deshacer',
    loading: 'Cargando',
    today: 'Hoy',
    yesterday: 'Ayer',
    decrease: 'Reducir {{label}}',
    increase: 'Aumentar {{label}}',
    stepCount_one: '{{count}} paso',
    stepCount_other: '{{count}} pasos',
    reviewCount: '{{count}} por revisar',
    detectionWarning:
      'La detección puede omitir datos. Revisa antes de compartir.',
    backToProject: 'Volver al proyecto',
    backToProjects: 'Volver a Proyectos',
    startFailed: 'No se pudo iniciar Stepveil',
    tabs: {
      projects: 'Proyectos',
      record: 'Grabar',
      settings: 'Ajustes',
    },
    crash: {
      title: 'Esta pantalla dejó de funcionar',
      message:
        'Tus grabaciones y cambios están guardados. Vuelve a tus proyectos e inténtalo de nuevo.',
    },
    projectDeleted: {
      title: 'Este proyecto se eliminó',
      message:
        'Su grabación, su guía y sus exportaciones ya no están en este dispositivo.',
    },
    deleteProject: {
      title: '¿Eliminar «{{title}}»?',
      message:
        'Se eliminarán la grabación, su guía y todas sus exportaciones. No se puede deshacer.',
    },
  },
  errors: {
    'app/unknown': {
      title: 'Algo salió mal',
      remedy:
        'Inténtalo de nuevo. Si se repite, cierra Stepveil y vuelve a abrirlo.',
    },
    'capture/busy': {
      title: 'Hay una grabación en curso',
      remedy: 'Detenla primero y vuelve a intentarlo.',
    },
    'capture/declined': {
      title: 'No se permitió grabar la pantalla',
      remedy: 'Empieza de nuevo y permítelo cuando el dispositivo lo pida.',
    },
    'capture/failed': {
      title: 'No se pudo grabar la pantalla',
      remedy:
        'Finaliza las llamadas o la pantalla compartida y vuelve a intentarlo.',
    },
    'capture/no-video': {
      title: 'No se grabó nada',
      remedy: 'Graba de nuevo y espera unos segundos antes de detener.',
    },
    'capture/unavailable': {
      title: 'La grabación de pantalla no está disponible',
      remedy: 'Las comprobaciones de la pestaña Grabar indican qué corregir.',
    },
    'export/failed': {
      title: 'La exportación no terminó',
      remedy: 'Tu proyecto no ha cambiado. Inténtalo de nuevo.',
    },
    'export/file-missing': {
      title: 'Falta el archivo exportado',
      remedy: 'Vuelve a exportarlo.',
    },
    'export/no-steps': {
      title: 'La guía no tiene pasos',
      remedy: 'Añade un paso o exporta un vídeo.',
    },
    'export/not-ready': {
      title: 'Este proyecto aún no se puede exportar',
      remedy: 'Espera a que termine la búsqueda de datos privados.',
    },
    'export/storage-full': {
      title: 'No hay espacio suficiente',
      remedy: 'Elimina exportaciones o proyectos antiguos y vuelve a exportar.',
    },
    'export/unreviewed': {
      title: 'Hay sugerencias sin revisar',
      remedy: 'Acéptalas o recházalas y vuelve a exportar.',
    },
    'guide/merge-too-long': {
      title: 'Estos pasos son demasiado largos para combinarlos',
      remedy: 'Acorta sus instrucciones o selecciona menos pasos.',
    },
    'inbox/unavailable': {
      title: 'No se pueden leer las grabaciones de otras apps',
      remedy:
        'No se eliminó nada. Inténtalo de nuevo o reinicia el dispositivo.',
    },
    'input/invalid': {
      title: 'No se puede guardar ese cambio',
      remedy: 'Revisa lo que has escrito y vuelve a intentarlo.',
    },
    'job/cancelled': {
      title: 'Cancelado',
      remedy: 'Puedes empezar de nuevo cuando quieras.',
    },
    'job/interrupted': {
      title: 'Stepveil se interrumpió',
      remedy: 'Inténtalo de nuevo y deja la app abierta hasta que termine.',
    },
    'recognition/failed': {
      title: 'No se pudo leer el texto de la pantalla',
      remedy: 'Tu grabación está a salvo. Inténtalo de nuevo.',
    },
    'share/failed': {
      title: 'No se pudo compartir el archivo',
      remedy: 'Inténtalo de nuevo o elige otra app u otra ubicación.',
    },
    'storage/full': {
      title: 'Tu dispositivo no tiene espacio',
      remedy: 'Libera espacio y vuelve a intentarlo.',
    },
    'storage/newer-version': {
      title: 'Tus proyectos necesitan un Stepveil más reciente',
      remedy:
        'Se guardaron con una versión posterior y no se han modificado. Actualiza la app para abrirlos.',
    },
    'storage/not-found': {
      title: 'Ese elemento ya no existe',
      remedy: 'Vuelve atrás y elige otro.',
    },
    'storage/write-failed': {
      title: 'Stepveil no pudo guardar en este dispositivo',
      remedy: 'Comprueba el espacio libre y vuelve a intentarlo.',
    },
    'transcription/failed': {
      title: 'No se pudo transcribir la narración',
      remedy: 'Tu grabación está a salvo. Inténtalo de nuevo.',
    },
    'video/missing': {
      title: 'Falta el vídeo de la grabación',
      remedy: 'Ya no está en este dispositivo. Haz una grabación nueva.',
    },
    'video/too-long': {
      title: 'Esta grabación dura más de 65 minutos',
      remedy:
        'Se conserva, pero no puede convertirse en guía. Graba en partes más cortas.',
    },
    'video/unreadable': {
      title: 'No se puede reproducir este vídeo',
      remedy:
        'Puede que el archivo esté dañado. Inténtalo de nuevo o graba otra vez.',
    },
    'wording/failed': {
      title: 'No se pudo mejorar la redacción',
      remedy: 'Tus pasos no han cambiado. Inténtalo de nuevo o edítalos tú.',
    },
  },
  captureChecks: {
    deviceReady: 'Listo para grabar',
    deviceUnsupported:
      'Este dispositivo no puede grabar su pantalla. Usa un teléfono o una tableta.',
    storageFree: '{{size}} libres',
    storageLow:
      'Solo quedan {{size}}. Una grabación larga puede detenerse antes.',
    storageFull:
      'Solo quedan {{size}}. Para grabar hacen falta {{requiredSize}}.',
    microphoneOff: 'La narración está desactivada',
    microphoneGranted: 'Listo para narrar',
    microphoneDenied: 'Sin permiso. Se graba sin narración.',
    photosGranted: 'Puede guardar exportaciones',
    photosRequestable: 'Preguntará al guardar la primera exportación',
    photosDenied: 'Sin permiso. Aún puedes compartir las exportaciones.',
    availability: {
      available: 'Disponible',
      restricted:
        'Restringida en este dispositivo. Permite la grabación de pantalla en los ajustes del sistema.',
      busy: 'La pantalla ya se está grabando o duplicando. Detenlo primero.',
      broadcasting:
        'Stepveil está grabando otra app. Detén antes esa grabación.',
    },
  },
  notifications: {
    processingDone: 'Tu guía está lista',
    processingFailed: 'No se ha podido crear tu guía',
    exportDone: 'Tu exportación está lista',
    exportFailed: 'Tu exportación no ha terminado',
    channelName: 'Guías y exportaciones terminadas',
  },
  processing: {
    defaultProjectTitle: 'Grabación de pantalla',
    defaultStepTitle: 'Paso nuevo',
  },
  projects: {
    empty: {
      title: 'Aún no hay grabaciones',
      message:
        'Graba la pantalla una vez y obtén una guía paso a paso con los datos privados ocultos.',
      privacyNote: 'Todo se queda en este dispositivo',
      pendingTitle: 'Tu primera guía está a un toque',
      pendingMessage:
        'Importa una grabación y Stepveil la convertirá en pasos.',
    },
    search: {
      placeholder: 'Buscar títulos y pasos',
      clear: 'Borrar búsqueda',
      noResultsTitle: 'Ningún proyecto coincide',
      noResultsMessage:
        'Ningún título ni paso contiene «{{query}}». Revisa la ortografía o usa menos palabras.',
      showAll: 'Ver todos los proyectos',
    },
    sort: {
      title: 'Ordenar proyectos',
      orders: {
        newest: 'Más recientes primero',
        oldest: 'Más antiguos primero',
        title: 'Título, de la A a la Z',
        duration: 'Más largos primero',
      },
    },
    status: {
      recording: 'Grabando',
      importing: 'Importando',
      processing: 'Procesando',
      ready: 'Listo',
      failed: 'Error',
    },
    totals: {
      projects_one: '<figure>{{count, number}}</figure> proyecto',
      projects_other: '<figure>{{count, number}}</figure> proyectos',
      steps_one: '<figure>{{count, number}}</figure> paso',
      steps_other: '<figure>{{count, number}}</figure> pasos',
      duration: '<figure>{{duration}}</figure> de vídeo',
      size: '<figure>{{size}}</figure>\u00a0en\u00a0este\u00a0dispositivo',
    },
    import: {
      ready_one: 'Hay una grabación lista para importar',
      ready_other: 'Hay {{count}} grabaciones listas para importar',
      withNarration: 'con narración',
      import: 'Importar',
      importAll: 'Importar todo',
      importing: 'Importando…',
      done: 'Grabación importada',
      failed: 'La importación no terminó',
      discard: 'Descartar',
      discardTitle: '¿Descartar esta grabación?',
      discardMessage:
        'Su vídeo se eliminará de este dispositivo. No se puede deshacer.',
    },
    interrupted: {
      title_one: 'Se interrumpió una grabación',
      title_other: 'Se interrumpieron {{count}} grabaciones',
      message: 'Puede que Stepveil logre reparar lo que se grabó.',
      openSettings: 'Reparar en Ajustes',
    },
    unreadable: {
      title_one: 'No se puede abrir un proyecto',
      title_other: 'No se pueden abrir {{count}} proyectos',
      message:
        'Los datos guardados están dañados. Los archivos se conservan hasta que los elimines y los demás proyectos no se ven afectados.',
      deleteTitle_one: '¿Eliminar el proyecto dañado?',
      deleteTitle_other: '¿Eliminar {{count}} proyectos dañados?',
      deleteMessage_one:
        'Se eliminarán su grabación y sus exportaciones. No se puede deshacer.',
      deleteMessage_other:
        'Se eliminarán sus grabaciones y exportaciones. No se puede deshacer.',
    },
  },
  record: {
    checksHeading: 'Antes de empezar',
    checks: {
      device: 'Dispositivo',
      storage: 'Almacenamiento',
      micPermission: 'Micrófono',
      photoPermission: 'Fotos',
      replayKit: 'Grabación de pantalla',
    },
    results: {
      pending: 'Comprobando',
      pass: 'Correcto',
      warn: 'Aviso',
      fail: 'Error',
    },
    remedies: {
      requestMicrophone: 'Permitir',
      openSystemSettings: 'Ajustes',
      manageStorage: 'Gestionar',
      checkAgain: 'Comprobar',
    },
    narrationHeading: 'Narración',
    microphoneNarration: 'Narrar con el micrófono',
    transcriptionLanguage: 'Idioma de transcripción',
    recordOtherApp: 'Grabar otra app',
    recordInApp: 'Grabar en la app',
    stop: 'Detener',
    stopRecording: 'Detener grabación',
    saving: 'Guardando…',
    active: {
      title: 'Grabación en curso',
      message:
        'Se está grabando todo lo que haces en Stepveil. Toca Detener cuando termines.',
      withNarration: 'Con narración',
      withoutNarration: 'Sin narración',
    },
    broadcast: {
      title: 'Se está grabando tu pantalla',
      message:
        'Incluye todas las apps que abras y las notificaciones que aparezcan.',
      question: '¿Grabas otra app?',
      openApp: 'Abre la app y sigue los pasos.',
      stopIos: 'Para detener, toca el indicador rojo de la parte superior.',
      stopAndroid:
        'Para detener, usa la notificación de Stepveil o bloquea la pantalla.',
      comeBack: 'Vuelve a Proyectos e importa la grabación.',
      microphoneIos:
        'Para otra app, toca también Micrófono en el diálogo que se abre.',
    },
    interrupted: {
      title: 'Tu última grabación terminó antes de tiempo',
      saved: 'Se guardó todo lo anterior.',
      reasons: {
        background: 'Saliste de Stepveil.',
        interruption: 'El dispositivo la interrumpió.',
        lowStorage: 'Casi no quedaba espacio.',
        lengthLimit: 'Alcanzó el límite de 60 minutos.',
      },
    },
  },
  settings: {
    defaultsHeading: 'Valores predeterminados',
    language: 'Idioma de las guías',
    videoShape: 'Formato de vídeo',
    videoFormats: {
      mp4Landscape: 'Horizontal',
      mp4Portrait: 'Vertical',
      mp4Square: 'Cuadrado',
    },
    refineWording: 'Mejorar la redacción',
    refineWordingDetail: 'Usa el modelo de lenguaje de este dispositivo',
    storage: {
      heading: 'Almacenamiento',
      used: '{{size}} en uso',
      measuring: 'Calculando…',
      failed: 'No se pudo calcular el espacio',
      videoBytes: 'Vídeos',
      exportBytes: 'Exportaciones',
      imageBytes: 'Imágenes',
    },
    interrupted: {
      title: 'Grabación interrumpida',
      message:
        'Terminó antes de guardarse del todo. Al repararla se conserva la parte que se puede reproducir.',
      unreadable:
        'No se puede reproducir ninguna parte, así que no tiene arreglo. Elimínala para liberar espacio.',
      repair: 'Reparar',
      repaired: 'Reparada y lista para importar',
      show: 'Ver',
      deleteTitle: '¿Eliminar esta grabación?',
    },
    aboutHeading: 'Acerca de Stepveil {{appVersion}}',
    deleteAll: {
      button: 'Eliminar todos los datos',
      title: '¿Eliminar todos los datos?',
      message:
        'Se eliminarán todas las grabaciones, guías y exportaciones de Stepveil y se restablecerán los ajustes. Los archivos que compartiste o guardaste en otro sitio se conservan. No se puede deshacer.',
      confirm: 'Eliminar todo',
      done: 'Se eliminaron todos los datos',
    },
    licenses: {
      title: 'Licencias de código abierto',
      introduction:
        'Stepveil está hecho con este software. Gracias a quienes lo crearon.',
    },
    privacy: {
      title: 'Privacidad',
      heading: 'Cómo se protegen tus datos',
      storage: {
        title: 'Solo en este dispositivo',
        message:
          'Las grabaciones, transcripciones, guías y exportaciones se quedan en Stepveil. No entran en las copias de seguridad: exporta lo que quieras conservar.',
      },
      network: {
        title: 'Sin cuenta ni seguimiento',
        message:
          'Stepveil no tiene anuncios ni analíticas, no sube nada y funciona sin conexión.',
      },
      analysis: {
        title: 'Análisis en el dispositivo',
        message:
          'Tu propio dispositivo procesa la voz, el texto en pantalla y la redacción.',
      },
      masks: {
        title: 'Las máscaras protegen lo exportado',
        message:
          'Las máscaras que aceptas quedan fijas en los vídeos e imágenes exportados. La grabación original nunca cambia.',
      },
      sharing: {
        title: 'Tú decides qué compartir',
        message:
          'Un archivo solo sale de Stepveil cuando lo compartes o lo guardas.',
      },
      limits:
        'Stepveil busca correos, teléfonos, números de tarjeta, IBAN y tokens largos. Oculta tú los nombres, las direcciones y las caras.',
    },
  },
  player: {
    play: 'Reproducir',
    pause: 'Pausar',
    position: 'Posición de reproducción',
    previousFrame: 'Fotograma anterior',
    nextFrame: 'Fotograma siguiente',
    enterFullScreen: 'Pantalla completa',
    exitFullScreen: 'Salir de pantalla completa',
    zoomIn: 'Ampliar',
    zoomOut: 'Reducir',
    zoomedVideo: 'Vídeo ampliado',
    loadingVideo: 'Cargando el vídeo',
    reloadVideo: 'Volver a cargar',
    videoUnavailable: 'El vídeo no está disponible',
    useCurrentTime: 'Tiempo actual',
    edges: {
      startMs: 'Inicio',
      endMs: 'Fin',
    },
    rectActions: {
      moveUp: 'Mover hacia arriba',
      moveDown: 'Mover hacia abajo',
      moveLeft: 'Mover a la izquierda',
      moveRight: 'Mover a la derecha',
      increaseWidth: 'Ensanchar',
      decreaseWidth: 'Estrechar',
      increaseHeight: 'Aumentar la altura',
      decreaseHeight: 'Reducir la altura',
    },
  },
  projectDetail: {
    panels: {
      overview: 'Proyecto',
      transcript: 'Transcripción',
      trim: 'Recortar',
    },
    export: 'Exportar',
    narrated: 'con\u00a0narración',
    showStep: 'Paso {{number}}: {{title}}',
    sentenceCount_one: '{{count}} frase',
    sentenceCount_other: '{{count}} frases',
    transcriptHint:
      'Toca una frase para ir a ella. Los datos privados detectados se ocultan en las exportaciones.',
    title: {
      label: 'Título',
      edit: 'Editar título',
      empty: 'Escribe un título.',
      tooLong: 'Usa {{limit}} caracteres como máximo.',
    },
    menu: {
      title: 'Opciones del proyecto',
      trim: 'Recortar grabación',
      trimDescription: 'Omite el inicio o el final al exportar',
      reprocess: 'Volver a procesar',
      reprocessDescription: 'Vuelve a buscar pasos y datos privados',
      waitForExport: 'Disponible cuando termine la exportación',
      delete: 'Eliminar proyecto',
    },
    reprocess: {
      title: '¿Volver a procesar la grabación?',
      message:
        'Se sustituyen los pasos que no has editado. Se conservan los pasos editados y tus decisiones de privacidad.',
    },
    processing: {
      title: 'Creando tu guía',
      queued: 'En espera',
      importing: 'Importando',
      hint: 'Puedes seguir usando Stepveil mientras tanto.',
      percent: '{{percent}}\u00a0%',
      foundCount_one: '{{count}} resultado',
      foundCount_other: '{{count}} resultados',
      timeLeft: {
        seconds: 'Quedan unos {{amount}} s',
        minutes: 'Aprox. {{amount}} min más',
      },
      stages: {
        transcription: 'Transcribir narración',
        interactions: 'Detectar acciones',
        sensitiveText: 'Buscar texto sensible',
        steps: 'Crear pasos',
      },
      statuses: {
        pending: 'en espera',
        running: 'en curso',
        done: 'terminado',
      },
    },
    notes: {
      noNarration: 'Grabado sin narración',
      noSpeech: 'No se detectó voz',
      transcriptionUnsupported:
        'Omitida: este dispositivo no transcribe este idioma',
      noInteractions: 'No se detectaron toques ni desplazamientos',
    },
    links: {
      guide: 'Guía',
      guideDescription: 'Edita, ordena y combina',
      hiddenCount_one: '{{count}} oculto',
      hiddenCount_other: '{{count}} ocultos',
      nothingHidden: 'Nada oculto',
      nothingFound: 'Sin resultados. Revísalo tú.',
      trimmed: 'Recortado para exportar',
    },
    trim: {
      summary: 'Se conserva {{length}} de {{total}}',
      excludedStepCount_one: '{{count}} paso omitido',
      excludedStepCount_other: '{{count}} pasos omitidos',
      explanation:
        'Se aplica a todas las exportaciones, con pasos y transcripción. La grabación original no cambia.',
      reset: 'Restablecer',
      startHandle: 'Inicio del recorte',
      endHandle: 'Fin del recorte',
    },
    stopReasons: {
      background:
        'La grabación se detuvo al salir de Stepveil. Para grabar otras apps, usa «Grabar otra app».',
      interruption:
        'La grabación se interrumpió, por ejemplo por una llamada. Todo lo anterior está guardado.',
      lowStorage:
        'La grabación se detuvo porque casi no quedaba espacio. Todo lo anterior está guardado.',
      lengthLimit:
        'La grabación se detuvo en el límite de 60 minutos. Inicia otra para el resto.',
    },
    corruptRecords: {
      title_one: 'No se puede leer {{count}} elemento guardado',
      title_other: 'No se pueden leer {{count}} elementos guardados',
      message:
        'El resto está intacto. Revisa la guía y las máscaras antes de exportar.',
    },
  },
  guideEditor: {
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
      tooLong_other:
        'Demasiado largo para guardar. Quita {{count}} caracteres.',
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
      fixFirst:
        'El paso {{number}} tiene texto sin guardar. Corrígelo primero.',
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
      unreviewed_one:
        '{{count}} sugerencia está sin revisar y aún no se oculta.',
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
  },
  privacyReview: {
    title: 'Revisión de privacidad',
    accept: 'Aceptar',
    reject: 'Rechazar',
    acceptItem: 'Aceptar {{name}}',
    rejectItem: 'Rechazar {{name}}',
    acceptAll: 'Aceptar todo',
    allReviewed: 'Todo revisado',
    addRegion: 'Añadir zona',
    regionTitle: 'Zona {{number}}',
    regionDeleted: 'Zona eliminada',
    maskShortened: 'Máscara acortada',
    appearanceCount_one: '{{count}} aparición',
    appearanceCount_other: '{{count}} apariciones',
    appearanceTitle: 'Aparición {{number}}',
    appearancePosition: 'aparición {{number}} de {{total}}',
    followsText: 'sigue al texto',
    selectedMask: 'Máscara seleccionada',
    startHandle: 'Inicio de la máscara',
    endHandle: 'Fin de la máscara',
    backToList: 'Todas las máscaras',
    style: 'Estilo de máscara',
    styleChanged: 'Cambiado en esta aparición',
    applyToAll: 'Aplicar a todas',
    nothingFound: 'No se encontró texto sensible',
    checkManually:
      'Mira el vídeo y añade una zona sobre todo lo privado, como nombres, direcciones o fotos.',
    styles: {
      blur: 'Desenfoque',
      solid: 'Sólido',
    },
    states: {
      accepted: 'Oculto',
      rejected: 'Visible',
      mixed: 'En parte',
    },
    patterns: {
      email: 'Correo',
      phone: 'Teléfono',
      cardNumber: 'Tarjeta',
      iban: 'IBAN',
      token: 'Token',
      customText: 'Tu palabra',
      manual: 'Manual',
    },
    drawing: {
      instruction: 'Arrastra sobre la zona que quieres ocultar.',
      addCentered: 'Añadir al centro',
    },
    follow: {
      title: 'Seguir el contenido',
      on: 'se mueve con él',
      off: 'se queda fija',
      progress: 'siguiendo, {{percent}}\u00a0%',
    },
    terms: {
      open: 'Buscar y ocultar texto',
      title: 'Ocultar un nombre o palabra',
      description: 'En todas sus apariciones',
      explanation:
        'Se oculta en el vídeo y en el texto exportado. No importan las mayúsculas ni los acentos.',
      label: 'Nombre o palabra',
      submit: 'Buscar y ocultar',
      invalid: 'Escribe una palabra o un número de hasta {{limit}} caracteres.',
      searching: 'Buscando en la grabación',
      found_one: '«{{term}}» aparece una vez y ya tiene máscara.',
      found_other: '«{{term}}» aparece {{count}} veces y ya tiene máscara.',
      noMatchTitle: 'No se encontró «{{term}}» en pantalla',
      noMatchMessage:
        'Aun así se quita del texto exportado. Si lo ves en el vídeo, añade una zona encima.',
      textOnly: 'No aparece en pantalla',
      remove: 'Dejar de ocultar «{{term}}»',
      removed: '«{{term}}» ya no se oculta',
    },
    notReady: {
      title: 'Buscando datos privados',
      message:
        'Las sugerencias aparecerán aquí cuando se procese la grabación.',
      failedTitle: 'Esta grabación no se ha analizado',
    },
    corruptMasks: {
      title_one: '{{count}} máscara es ilegible y no se aplicará',
      title_other: '{{count}} máscaras son ilegibles y no se aplicarán',
    },
  },
  exportScreen: {
    title: 'Exportar',
    video: 'Vídeo',
    documents: 'Documentos',
    preview: 'Vista previa',
    export: 'Exportar',
    exportCount_one: 'Exportar {{count}} archivo',
    exportCount_other: 'Exportar {{count}} archivos',
    chooseFormat: 'Elige un formato',
    failureCount_one: '{{count}} exportación no ha terminado',
    failureCount_other: '{{count}} exportaciones no han terminado',
    trimmed:
      'La grabación está recortada. Solo se exporta de {{start}} a {{end}}.',
    formats: {
      mp4Landscape: 'Vídeo horizontal',
      mp4Portrait: 'Vídeo vertical',
      mp4Square: 'Vídeo cuadrado',
      html: 'Guía HTML',
      pdf: 'Manual PDF',
      markdown: 'Markdown',
      screenshots: 'Capturas',
      zip: 'Paquete de soporte ZIP',
    },
    noSteps: {
      title: 'Los documentos necesitan al menos un paso',
      message:
        'Añade uno a la guía. Los vídeos y el paquete de soporte no necesitan pasos.',
      trimmedMessage:
        'El recorte deja fuera todos los pasos. Conserva más grabación o añade un paso.',
      openGuide: 'Abrir guía',
    },
    masks: {
      title: 'Aplicar máscaras',
      off: 'Los datos privados serán visibles',
      offMessage:
        'Sin máscaras, los vídeos y las imágenes muestran todo lo que hay en pantalla y no se silencia nada. El texto escrito se sigue censurando.',
    },
    sound: {
      title: 'Incluir sonido',
      unavailable: 'Esta grabación no tiene sonido',
      removed: 'Los vídeos no tendrán sonido',
      unchecked: 'No se han buscado datos privados',
      redacted: 'Se silencian los datos privados detectados',
      unchanged: 'Tal como se grabó',
    },
    report: {
      optional: 'Opcional',
      added: 'Añadido',
      formats: 'para Markdown y ZIP',
      explanation:
        'Este texto abre el informe Markdown y el paquete de soporte, junto con el modelo de tu dispositivo y la versión del sistema. Los datos privados detectados se censuran.',
      placeholders: {
        actualBehavior: 'Por ejemplo: La app se bloqueó al tocar Guardar.',
        expectedBehavior: 'Por ejemplo: Se guardan mis cambios.',
      },
      tooLong:
        'Demasiado largo para guardarlo. Usa {{limit}} caracteres como máximo.',
      discardTitle: '¿Descartar los últimos cambios?',
      discardMessage:
        'No se han podido guardar. El informe conserva el texto guardado antes.',
      discard: 'Descartar',
    },
    unreviewed: {
      title_one: 'Hay {{count}} sugerencia sin revisar',
      title_other: 'Hay {{count}} sugerencias sin revisar',
      message:
        'Stepveil ha encontrado datos que parecen privados. Seguirán visibles si no los ocultas.',
      corruptMessage:
        'Una máscara ilegible no oculta nada. Revisa el vídeo y añade las zonas que falten.',
      hideAll: 'Ocultar todo y exportar',
      review: 'Revisar',
      keepVisible: 'Exportar sin ocultar',
    },
    narration: {
      title: 'La narración no se ha revisado',
      message:
        'No se ha podido transcribir, así que Stepveil no puede silenciar los datos privados dichos en voz alta.',
      remove: 'Quitar el sonido',
      keep: 'Mantener el sonido',
    },
    progress: {
      label: 'Progreso de la exportación',
      queued: 'En espera',
      running: 'Exportando…',
      position: 'Archivo {{number}} de {{total}}',
    },
    past: {
      title: 'Exportaciones anteriores',
      masked: 'con máscaras',
      share: 'Compartir',
      save: 'Guardar en una carpeta',
      saveAsZip: 'Como un solo archivo ZIP',
      saved: 'Copia guardada',
      shareItem: 'Compartir {{name}}',
      retryItem: 'Reintentar {{name}}',
      deleteItem: 'Eliminar {{name}}',
      itemOptions: 'Guardar o eliminar {{name}}',
      shareAnyway: 'Compartir igualmente',
      saveAnyway: 'Guardar igualmente',
      deleteTitle: '¿Eliminar esta exportación?',
      deleteMessage:
        'Tu proyecto se conserva, igual que las copias que ya hayas compartido o guardado.',
    },
    outdated: {
      title: 'Creada antes de cambiar las máscaras',
      message:
        'Esta exportación puede mostrar datos que has ocultado después. Vuelve a exportar para usar las máscaras actuales.',
      exportAgain: 'Volver a exportar',
    },
    unmasked: {
      label: 'Sin máscaras',
      title: 'Esta exportación no usa máscaras',
      message:
        'Quien la abra verá todo lo que había en pantalla, incluidos los datos privados.',
      exportAgain: 'Exportar con máscaras',
      retry: 'Exportar sin máscaras',
    },
  },
  steps: {
    quotedLabel: '«{{label}}»',
    projectTitle: '{{first}}: {{last}}',
    onScreen: 'En la pantalla {{screen}}, {{verb}} {{rest}}.',
    tap: 'toca {{target}}',
    tapAt: 'toca {{target}} {{position}}',
    target: {
      highlighted: 'la zona resaltada',
      neighbor: 'el control junto a {{label}}',
      email: 'la dirección de correo',
      phone: 'el número de teléfono',
    },
    position: {
      topLeft: 'arriba a la izquierda',
      top: 'en la parte superior',
      topRight: 'arriba a la derecha',
      left: 'a la izquierda',
      middle: 'en el centro',
      right: 'a la derecha',
      bottomLeft: 'abajo a la izquierda',
      bottom: 'en la parte inferior',
      bottomRight: 'abajo a la derecha',
    },
    screenOpens: 'Se abre la pantalla {{screen}}.',
    enter: 'Introduce tus datos',
    enterIn: 'Introduce tus datos en {{label}}',
    fillIn: 'rellena el campo {{label}}',
    fillInHighlighted: 'rellena el campo resaltado',
    scroll: {
      up: 'desplázate hacia arriba',
      down: 'desplázate hacia abajo',
      left: 'desliza a la derecha',
      right: 'desliza a la izquierda',
    },
    scrollTo: '{{scroll}} hasta {{label}}',
    scrollUntil: '{{scroll}} hasta que veas {{label}}',
    scrollForMore: '{{scroll}} para ver más',
    open: 'Abre {{screen}}',
    continue: 'Ve a la siguiente vista',
    goFrom: 'Ve de {{screen}} a la vista de la imagen.',
    goToPictured: 'Ve a la vista de la imagen.',
    back: 'Vuelve atrás',
    backTo: 'Vuelve a {{screen}}',
    leave: 'Cierra la pantalla {{screen}} para volver a donde estabas.',
    returnToPictured: 'Vuelve a la vista de la imagen.',
    rotate: 'Gira el dispositivo',
    result: 'Comprueba el resultado',
    view: 'Revisa la pantalla',
    compare: 'Comprueba que tu pantalla se ve como en la imagen.',
    compareScreen:
      'Comprueba que la pantalla {{screen}} se ve como en la imagen.',
  },
  documents: {
    stepCount_one: '{{count}} paso',
    stepCount_other: '{{count}} pasos',
    duration_one: 'Aprox. {{count}} minuto',
    duration_other: 'Aprox. {{count}} minutos',
    contents: 'Contenido',
    zoomAlt: 'Detalle del paso {{number}}',
    screenAlt: 'Pantalla completa del paso {{number}}',
    pageNumber: 'Página {{number}} de {{total}}',
    madeWith: 'Creado con Stepveil',
    overviewTitle: 'Pantalla de la grabación',
    steps: 'Pasos',
    transcript: 'Transcripción',
    problemReport: 'Informe del problema',
    actualBehavior: 'Qué ocurrió',
    expectedBehavior: 'Qué se esperaba',
    deviceInfo: 'Información del dispositivo',
    deviceModel: 'Dispositivo',
    operatingSystem: 'Sistema operativo',
    recordedOn: 'Fecha de grabación',
    length: 'Duración',
    fileSuffixes: {
      mp4Landscape: 'horizontal',
      mp4Portrait: 'vertical',
      mp4Square: 'cuadrado',
      html: 'guía',
      pdf: 'manual',
      markdown: 'informe',
      screenshots: 'capturas',
      zip: 'paquete de soporte',
    },
  },
} satisfies typeof en;
