export default {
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
};
