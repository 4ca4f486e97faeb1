import type en from './en';
import common from '../sections/es/common';
import errors from '../sections/es/errors';
import captureChecks from '../sections/es/captureChecks';
import notifications from '../sections/es/notifications';
import processing from '../sections/es/processing';
import projects from '../sections/es/projects';
import record from '../sections/es/record';
import settings from '../sections/es/settings';
import player from '../sections/es/player';
import projectDetail from '../sections/es/projectDetail';
import guideEditor from '../sections/es/guideEditor';
import privacyReview from '../sections/es/privacyReview';
import exportScreen from '../sections/es/exportScreen';
import steps from '../sections/es/steps';
import documents from '../sections/es/documents';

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
