import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Mask, MaskState} from '../../../models';
import {IconTile} from '../../generic';
import {formatTimeRange} from '../../player';
import {DecisionRow} from './DecisionRow';

type AppearanceRowProps = {
  mask: Mask;
  /** One-based position among the appearances of the value. */
  number: number;
  isSelected: boolean;
  onPress(): void;
  onDecide(state: MaskState): void;
};

export function AppearanceRow({
  mask,
  number,
  ...rowProps
}: AppearanceRowProps): ReactElement {
  const {t} = useTranslation();
  const title = t('privacyReview.appearanceTitle', {number});
  return (
    <DecisionRow
      {...rowProps}
      title={title}
      subtitle={formatTimeRange(mask)}
      leading={<IconTile icon={CornerDownRight} tone="neutral" />}
      name={title}
      state={mask.state}
    />
  );
}
