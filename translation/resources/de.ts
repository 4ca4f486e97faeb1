import type en from './en';
import common from '../sections/de/common';
import errors from '../sections/de/errors';
import captureChecks from '../sections/de/captureChecks';
import notifications from '../sections/de/notifications';
import processing from '../sections/de/processing';
import projects from '../sections/de/projects';
import record from '../sections/de/record';
import settings from '../sections/de/settings';
import player from '../sections/de/player';
import projectDetail from '../sections/de/projectDetail';
import guideEditor from '../sections/de/guideEditor';
import privacyReview from '../sections/de/privacyReview';
import exportScreen from '../sections/de/exportScreen';
import steps from '../sections/de/steps';
import documents from '../sections/de/documents';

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
