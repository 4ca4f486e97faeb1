export default {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  closeSheet: 'Close sheet',
  delete: 'Delete',
  done: 'Done',
  open: 'Open',
  retry: 'Retry',
  undo: 'Undo',
  loading: 'Loading',
  today: 'Today',
  yesterday: 'Yesterday',
  decrease: 'Decrease {{label}}',
  increase: 'Increase {{label}}',
  stepCount_one: '{{count}} step',
  stepCount_other: '{{count}} steps',
  reviewCount: '{{count}} to review',
  detectionWarning: 'Detection can miss items. Review before sharing.',
  backToProject: 'Back to project',
  backToProjects: 'Back to Projects',
  startFailed: 'Stepveil couldn’t start',
  tabs: {
    projects: 'Projects',
    record: 'Record',
    settings: 'Settings',
  },
  crash: {
    title: 'This screen stopped working',
    message:
      'Your recordings and edits are saved. Go back to your projects and try again.',
  },
  projectDeleted: {
    title: 'This project was deleted',
    message: 'Its recording, guide and exports are no longer on this device.',
  },
  deleteProject: {
    title: 'Delete “{{title}}”?',
    message:
      'This deletes the recording, its guide and all its exports. You can’t undo this.',
  },
};
