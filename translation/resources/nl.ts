import type en from './en';
import common from '../sections/nl/common';
import errors from '../sections/nl/errors';
import captureChecks from '../sections/nl/captureChecks';
import notifications from '../sections/nl/notifications';
import processing from '../sections/nl/processing';
import projects from '../sections/nl/projects';
import record from '../sections/nl/record';
import settings from '../sections/nl/settings';
import player from '../sections/nl/player';
import projectDetail from '../sections/nl/projectDetail';
import guideEditor from '../sections/nl/guideEditor';
import privacyReview from '../sections/nl/privacyReview';
import exportScreen from '../sections/nl/exportScreen';
import steps from '../sections/nl/steps';
import documents from '../sections/nl/documents';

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
