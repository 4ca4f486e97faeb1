export default {
  empty: {
    title: 'Aún no hay grabaciones',
    message:
      'Graba la pantalla una vez y obtén una guía paso a paso con los datos privados ocultos.',
    privacyNote: 'Todo se queda en este dispositivo',
    pendingTitle: 'Tu primera guía está a un toque',
    pendingMessage: 'Importa una grabación y Stepveil la convertirá en pasos.',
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
};
