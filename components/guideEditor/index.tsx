import type {ReactElement} from 'react';
import {ProjectGuard} from '../generic';
import type {RootScreenProps} from '../routes';
import {GuideEditor} from './GuideEditor';
import {hasGuide} from './hasGuide';
import {NotReadyScreen} from './NotReadyScreen';

export {AddStepScreen} from './frame/AddStepScreen';
export {ChangeFrameScreen} from './frame/ChangeFrameScreen';
export {HighlightEditorScreen} from './frame/HighlightEditorScreen';
export {GuidePreviewScreen} from './preview/GuidePreviewScreen';
export {StepEditorScreen} from './step/StepEditorScreen';
export {ScreenshotViewerScreen} from './viewer/ScreenshotViewerScreen';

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
