import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Project, Step} from '../../models';
import {
  Button,
  ErrorState,
  ProjectGuard,
  Screen,
  useCloseScreen,
  useSteps,
} from '../generic';
import type {StepParams} from '../routes';

/** The step at `index` of `steps`. */
export type StepContext = {project: Project; steps: Step[]; index: number};

type StepGuardProps = StepParams & {
  children(context: StepContext): ReactElement;
};

/** Renders `children` with the current step, or a screen with a way back once a regeneration has replaced it. */
export function StepGuard({
  projectId,
  stepId,
  children,
}: StepGuardProps): ReactElement {
  const {t} = useTranslation();
  const closeScreen = useCloseScreen();
  const isFocused = useIsFocused();
  const steps = useSteps(projectId);
  const index = steps.findIndex(step => step.id === stepId);

  return (
    <ProjectGuard projectId={projectId}>
      {project =>
        index === -1 ? (
          <Screen title={t('guideEditor.title')}>
            {/* A screen that deleted its own step is closing, and shows no error. */}
            {isFocused && (
              <ErrorState code="storage/not-found">
                <Button
                  label={t('common.close')}
                  variant="tonal"
                  onPress={closeScreen}
                />
              </ErrorState>
            )}
          </Screen>
        ) : (
          children({project, steps, index})
        )
      }
    </ProjectGuard>
  );
}
