export default {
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
};
