import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getExportRange} from '../../../models';
import {ProjectGuard, useServices} from '../../generic';
import type {RootScreenProps} from '../../routes';
import {useEditorLayout} from '../useEditorLayout';
import {FramePicker} from './FramePicker';

/** Adds a step at the chosen frame, and opens it for editing. */
export function AddStepScreen({
  route,
  navigation,
}: RootScreenProps<'AddStep'>): ReactElement {
  const {t} = useTranslation();
  const {guide} = useServices();
  const {isStoryboard} = useEditorLayout();
  const {projectId, initialTimeMs} = route.params;

  async function addStep(timeMs: number): Promise<void> {
    const stepId = await guide.addStep(projectId, timeMs);
    // The user may have closed the picker while the screenshot was rendered.
    if (!navigation.isFocused()) {
      return;
    }
    navigation.popTo('GuideEditor', {projectId, activeStepId: stepId});
    if (!isStoryboard) {
      navigation.navigate('StepEditor', {projectId, stepId});
    }
  }

  return (
    <ProjectGuard projectId={projectId}>
      {project => (
        <FramePicker
          project={project}
          title={t('guideEditor.frame.addTitle')}
          initialTimeMs={initialTimeMs ?? getExportRange(project).startMs}
          onPick={addStep}
        />
      )}
    </ProjectGuard>
  );
}
