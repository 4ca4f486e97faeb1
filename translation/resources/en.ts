import common from '../sections/en/common';
import errors from '../sections/en/errors';
import captureChecks from '../sections/en/captureChecks';
import notifications from '../sections/en/notifications';
import processing from '../sections/en/processing';
import projects from '../sections/en/projects';
import record from '../sections/en/record';
import settings from '../sections/en/settings';
import player from '../sections/en/player';
import projectDetail from '../sections/en/projectDetail';
import guideEditor from '../sections/en/guideEditor';
import privacyReview from '../sections/en/privacyReview';
import exportScreen from '../sections/en/exportScreen';
import steps from '../sections/en/steps';
import documents from '../sections/en/documents';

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
};
