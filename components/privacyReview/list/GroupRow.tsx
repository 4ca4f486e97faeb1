import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {MaskState} from '../../../models';
import type {MaskGroup} from '../../../services/privacy/review/groupMasks';
import {IconTile, joinDetails} from '../../generic';
import {formatTimeRange, usePanelLayout} from '../../player';
import {PATTERN_ICONS} from '../patternIcons';
import {DecisionRow} from './DecisionRow';

type GroupRowProps = {
  group: MaskGroup;
  title: string;
  isExpanded: boolean;
  isSelected: boolean;
  onPress(): void;
  onDecide(state: MaskState): void;
};

/** One value. A decision applies to all its appearances. */
export function GroupRow({
  group,
  title,
  isExpanded,
  ...rowProps
}: GroupRowProps): ReactElement {
  const {t} = useTranslation();
  const {isNarrow} = usePanelLayout();
  const count = group.masks.length;
  const patternName = t(`privacyReview.patterns.${group.patternType}`);
  const detail =
    count > 1
      ? t('privacyReview.appearanceCount', {count})
      : formatTimeRange(group);
  return (
    <DecisionRow
      {...rowProps}
      title={title}
      // A narrow row would wrap inside the time range.
      subtitle={
        isNarrow && count === 1
          ? `${patternName}\n${detail}`
          : joinDetails(patternName, detail)
      }
      leading={<IconTile icon={PATTERN_ICONS[group.patternType]} />}
      aria-expanded={count > 1 ? isExpanded : undefined}
      name={title}
      state={group.state}
      isReversible={isExpanded}
    />
  );
}
