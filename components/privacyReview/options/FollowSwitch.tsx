import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Mask} from '../../../models';
import {
  IconTile,
  joinDetails,
  SwitchRow,
  useAction,
  useServices,
} from '../../generic';
import {PATTERN_ICONS} from '../patternIcons';
import {useActiveScan} from '../useActiveScan';

type FollowSwitchProps = {mask: Mask; regionTitle: string};

/** Makes a manual region track its content. Switching off cancels a running scan. */
export function FollowSwitch({
  mask,
  regionTitle,
}: FollowSwitchProps): ReactElement {
  const {t} = useTranslation();
  const {privacy} = useServices();
  const scan = useActiveScan(
    mask.projectId,
    ({valueKey}) => valueKey === mask.valueKey,
  );
  const [startFollowing] = useAction(() =>
    privacy.setMaskFollowing(mask.projectId, mask.id, true),
  );
  const [stopFollowing] = useAction(() =>
    privacy.setMaskFollowing(mask.projectId, mask.id, false),
  );
  const isScanning = scan !== undefined;
  const isFollowing = mask.track.length > 0;
  const statusText = scan
    ? t('privacyReview.follow.progress', {
        percent: Math.floor(scan.fraction * 100),
      })
    : t(isFollowing ? 'privacyReview.follow.on' : 'privacyReview.follow.off');

  return (
    <SwitchRow
      title={t('privacyReview.follow.title')}
      subtitle={joinDetails(regionTitle, statusText)}
      leading={<IconTile icon={PATTERN_ICONS.manual} isLoading={isScanning} />}
      hasDivider={false}
      isOn={isFollowing || isScanning}
      onChange={isOn => (isOn ? startFollowing() : stopFollowing())}
    />
  );
}
