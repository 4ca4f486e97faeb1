export default {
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
};
