import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import type {Step} from '../../models';
import type {MenuItem} from '../generic';
import type {StepEdits} from './useStepEdits';

export type StepOption = MenuItem & {
  name: 'moveEarlier' | 'moveLater' | 'delete';
};

/** Returns the options of one step. They are both its menu and its accessibility actions. */
export function useStepOptions(
  step: Step,
  index: number,
  stepCount: number,
  edits: StepEdits,
): StepOption[] {
  const {t} = useTranslation();
  return [
    {
      name: 'moveEarlier',
      icon: ArrowUp,
      label: t('guideEditor.step.moveEarlier'),
      isDisabled: index === 0,
      onPress: () => edits.moveStep(index, index - 1),
    },
    {
      name: 'moveLater',
      icon: ArrowDown,
      label: t('guideEditor.step.moveLater'),
      isDisabled: index === stepCount - 1,
      onPress: () => edits.moveStep(index, index + 1),
    },
    {
      name: 'delete',
      icon: Trash,
      label: t('guideEditor.step.delete'),
      isDestructive: true,
      onPress: () => edits.deleteSteps([step.id]),
    },
  ];
}
