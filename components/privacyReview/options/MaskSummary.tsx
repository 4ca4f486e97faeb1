import {isEqual} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Mask} from '../../../models';
import {groupMasks} from '../../../services/privacy/review/groupMasks';
import {IconTile, joinDetails, ListRow} from '../../generic';
import {PATTERN_ICONS} from '../patternIcons';

type MaskSummaryProps = {mask: Mask; masks: Mask[]};

/** Names the value, and the appearance that the options apply to. */
export function MaskSummary({mask, masks}: MaskSummaryProps): ReactElement {
  const {t} = useTranslation();
  const [{masks: appearances}] = groupMasks(
    masks.filter(({valueKey}) => valueKey === mask.valueKey),
  );
  const isMoving = mask.track.some(({rect}) => !isEqual(rect, mask.rect));
  const detail =
    appearances.length > 1
      ? t('privacyReview.appearancePosition', {
          number: appearances.indexOf(mask) + 1,
          total: appearances.length,
        })
      : isMoving && t('privacyReview.followsText');

  return (
    <ListRow
      title={mask.previewText}
      subtitle={joinDetails(
        t(`privacyReview.patterns.${mask.patternType}`),
        detail,
      )}
      leading={<IconTile icon={PATTERN_ICONS[mask.patternType]} />}
      hasDivider={false}
    />
  );
}
