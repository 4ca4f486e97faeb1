import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ExportReview} from '../../../services/export/exportReview';
import {PAGE_PADDING} from '../../../stylesheets';
import {IconTile, joinDetails, Notice, SwitchRow} from '../../generic';

type MaskSwitchProps = {
  review: ExportReview;
  isOn: boolean;
  isDisabled: boolean;
  onChange(isOn: boolean): void;
};

export function MaskSwitch({
  review: {acceptedCount, unreviewedCount},
  ...switchProps
}: MaskSwitchProps): ReactElement {
  const {t} = useTranslation();
  const {isOn} = switchProps;
  const summary = joinDetails(
    acceptedCount > 0
      ? t('projectDetail.links.hiddenCount', {count: acceptedCount})
      : t('projectDetail.links.nothingHidden'),
    unreviewedCount > 0 && t('common.reviewCount', {count: unreviewedCount}),
  );
  return (
    <>
      <SwitchRow
        {...switchProps}
        title={t('exportScreen.masks.title')}
        subtitle={isOn ? summary : t('exportScreen.masks.off')}
        subtitleColor={isOn ? 'secondaryText' : 'error'}
        leading={
          <IconTile
            icon={isOn ? ShieldCheck : ShieldOff}
            tone={isOn ? 'success' : 'error'}
          />
        }
        hasDivider={isOn}
      />
      {!isOn && (
        <Notice
          tone="error"
          message={t('exportScreen.masks.offMessage')}
          style={styles.warning}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  warning: {marginHorizontal: PAGE_PADDING, marginBottom: 4},
});
