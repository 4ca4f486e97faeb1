import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import Scissors from 'lucide-react-native/icons/scissors';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Tone} from '../../stylesheets';
import {Badge, IconTile} from '../generic';
import type {StepMark} from './useStepMarks';

type StepBadgeProps = {
  marks: StepMark[];
  /** Shows the icon without its label. */
  isCompact?: boolean;
};

const APPEARANCES: Record<StepMark, {icon: LucideIcon; tone: Tone}> = {
  unsaved: {icon: CircleAlert, tone: 'error'},
  trimmed: {icon: Scissors, tone: 'warning'},
  edited: {icon: Lock, tone: 'primary'},
};

/** Shows the first of `marks`. */
export function StepBadge({
  marks,
  isCompact,
}: StepBadgeProps): ReactElement | null {
  const {t} = useTranslation();
  const mark = marks.at(0);
  if (!mark) {
    return null;
  }
  return isCompact ? (
    <IconTile {...APPEARANCES[mark]} shape="circle" size={24} />
  ) : (
    <Badge {...APPEARANCES[mark]} label={t(`guideEditor.marks.${mark}`)} />
  );
}
