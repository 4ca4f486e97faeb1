import type {ReactElement} from 'react';
import type {Project} from '../../models';
import {ProjectGuard} from '../generic';
import type {RootScreenProps} from '../routes';
import {GuideEditor} from './GuideEditor';
import {NotReadyScreen} from './NotReadyScreen';

export {AddStepScreen} from './frame/AddStepScreen';
export {ChangeFrameScreen} from './frame/ChangeFrameScreen';
export {HighlightEditorScreen} from './frame/HighlightEditorScreen';
export {GuidePreviewScreen} from './preview/GuidePreviewScreen';
export {StepEditorScreen} from './step/StepEditorScreen';
export {ScreenshotViewerScreen} from './viewer/ScreenshotViewerScreen';

/** The steps of an earlier run stay editable when processing fails. */
function hasGuide({status, stepCount}: Project): boolean {
  return status === 'ready' || (status === 'failed' && stepCount > 0);
}

export function GuideEditorScreen({
  route: {params},
}: RootScreenProps<'GuideEditor'>): ReactElement {
  return (
    <ProjectGuard projectId={params.projectId}>
      {project =>
        hasGuide(project) ? (
          <GuideEditor project={project} activeStepId={params.activeStepId} />
        ) : (
          <NotReadyScreen project={project} />
        )
      }
    </ProjectGuard>
  );
}
