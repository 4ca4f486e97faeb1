import type en from './en';
import common from '../sections/it/common';
import errors from '../sections/it/errors';
import captureChecks from '../sections/it/captureChecks';
import notifications from '../sections/it/notifications';
import processing from '../sections/it/processing';
import projects from '../sections/it/projects';
import record from '../sections/it/record';
import settings from '../sections/it/settings';
import player from '../sections/it/player';
import projectDetail from '../sections/it/projectDetail';
import guideEditor from '../sections/it/guideEditor';
import privacyReview from '../sections/it/privacyReview';
import exportScreen from '../sections/it/exportScreen';
import steps from '../sections/it/steps';
import documents from '../sections/it/documents';

export default {
  common,
  errors,
  captureChecks,
  notifications,
  processing,
  projects,
  record,
  settings,
  player,
  projectDetail,
  guideEditor,
  privacyReview,
  exportScreen,
  steps,
  documents,
} satisfies typeof en;
