import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../generic';

type StepArrowButtonProps = {
  direction: 'previous' | 'next';
  index: number;
  stepCount: number;
  onChangeIndex(index: number): void;
};

/** Goes to the neighbouring step. It is drawn for the player's dark background. */
export function StepArrowButton({
  direction,
  index,
  stepCount,
  onChangeIndex,
}: StepArrowButtonProps): ReactElement {
  const {t} = useTranslation();
  const targetIndex = direction === 'next' ? index + 1 : index - 1;
  return (
    <IconButton
      icon={direction === 'next' ? ChevronRight : ChevronLeft}
      label={t(`guideEditor.${direction}Step`)}
      color="onPlayer"
      iconSize={26}
      isDisabled={targetIndex < 0 || targetIndex >= stepCount}
      onPress={() => onChangeIndex(targetIndex)}
    />
  );
}
