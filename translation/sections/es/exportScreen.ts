export default {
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
};
