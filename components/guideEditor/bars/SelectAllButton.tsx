import CheckCheck from 'lucide-react-native/icons/check-check';
import ListX from 'lucide-react-native/icons/list-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Step} from '../../../models';
import {HeaderButton} from '../../generic';
import type {StepSelection} from '../useStepSelection';

type SelectAllButtonProps = {steps: Step[]; selection: StepSelection};

export function SelectAllButton({
  steps,
  selection,
}: SelectAllButtonProps): ReactElement {
  const {t} = useTranslation();
  return selection.selectedSteps.length === steps.length ? (
    <HeaderButton
      icon={ListX}
      label={t('guideEditor.selection.deselectAll')}
      onPress={() => selection.selectSteps([])}
    />
  ) : (
    <HeaderButton
      icon={CheckCheck}
      label={t('guideEditor.selection.selectAll')}
      onPress={() => selection.selectSteps(steps)}
    />
  );
}
