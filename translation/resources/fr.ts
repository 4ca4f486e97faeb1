import type en from './en';
import common from '../sections/fr/common';
import errors from '../sections/fr/errors';
import captureChecks from '../sections/fr/captureChecks';
import notifications from '../sections/fr/notifications';
import processing from '../sections/fr/processing';
import projects from '../sections/fr/projects';
import record from '../sections/fr/record';
import settings from '../sections/fr/settings';
import player from '../sections/fr/player';
import projectDetail from '../sections/fr/projectDetail';
import guideEditor from '../sections/fr/guideEditor';
import privacyReview from '../sections/fr/privacyReview';
import exportScreen from '../sections/fr/exportScreen';
import steps from '../sections/fr/steps';
import documents from '../sections/fr/documents';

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
