import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HeaderButton, MenuSheet, Screen, useCloseScreen} from '../../generic';
import type {RootScreenProps} from '../../routes';
import {StepGuard, type StepContext} from '../StepGuard';
import {useStepEdits} from '../useStepEdits';
import {useStepOptions} from '../useStepOptions';
import {StepForm} from './StepForm';

type StepEditorProps = StepContext & {onOpenStep(stepId: string): void};

function StepEditor({onOpenStep, ...context}: StepEditorProps): ReactElement {
  const {t} = useTranslation();
  const {project, steps, index} = context;
  const closeScreen = useCloseScreen();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const edits = useStepEdits(project.id, ({kind}) => {
    if (kind === 'delete') {
      closeScreen();
    }
  });
  const options = useStepOptions(steps[index], index, steps.length, edits);

  return (
    <Screen
      title={t('guideEditor.stepPosition', {
        number: index + 1,
        total: steps.length,
      })}
      headerRight={
        <HeaderButton
          icon={Ellipsis}
          label={t('guideEditor.step.options')}
          onPress={() => setIsMenuOpen(true)}
        />
      }>
      <StepForm {...context} onOpenStep={onOpenStep} />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('guideEditor.step.options')}
        items={options}
      />
    </Screen>
  );
}

/** Edits one step on a window that is too narrow for the storyboard. */
export function StepEditorScreen({
  route,
  navigation,
}: RootScreenProps<'StepEditor'>): ReactElement {
  return (
    <StepGuard {...route.params}>
      {context => (
        <StepEditor
          {...context}
          onOpenStep={stepId => navigation.setParams({stepId})}
        />
      )}
    </StepGuard>
  );
}
