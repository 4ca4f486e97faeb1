import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCloseScreen, useServices} from '../../generic';
import type {RootScreenProps} from '../../routes';
import {StepGuard} from '../StepGuard';
import {FramePicker} from './FramePicker';

export function ChangeFrameScreen({
  route: {params},
}: RootScreenProps<'ChangeFrame'>): ReactElement {
  const {t} = useTranslation();
  const {guide} = useServices();
  const closeScreen = useCloseScreen();

  async function changeFrame(timeMs: number): Promise<void> {
    await guide.setStepFrame(params.projectId, params.stepId, timeMs);
    closeScreen();
  }

  return (
    <StepGuard {...params}>
      {({project, steps, index}) => (
        <FramePicker
          project={project}
          title={t('guideEditor.frame.change')}
          initialTimeMs={steps[index].screenshotAtMs}
          onPick={changeFrame}
        />
      )}
    </StepGuard>
  );
}
