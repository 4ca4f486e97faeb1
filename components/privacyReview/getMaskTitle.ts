import type {Mask} from '../../models';
import {i18n} from '../../translation';

/** Returns the partly hidden value. Manual regions are numbered by their order in `masks`. */
export function getMaskTitle(mask: Mask, masks: Mask[]): string {
  if (mask.patternType !== 'manual') {
    return mask.previewText;
  }
  const regions = masks.filter(({patternType}) => patternType === 'manual');
  return i18n.t('privacyReview.regionTitle', {
    number: regions.indexOf(mask) + 1,
  });
}
