export default {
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
};
