export default {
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
    remedy: 'No se eliminó nada. Inténtalo de nuevo o reinicia el dispositivo.',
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
};
