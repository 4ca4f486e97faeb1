import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Mask, MaskState, MaskStyle} from '../../../models';
import {MIN_MASK_DURATION_MS} from '../../../services/privacy/review/adjustMaskRange';
import {PAGE_PADDING} from '../../../stylesheets';
import {Button, SegmentedControl, useIsLargeText} from '../../generic';
import {RangeFields, type Playback} from '../../player';
import {getMaskTitle} from '../getMaskTitle';
import type {MaskActions} from '../useMaskActions';
import {FollowSwitch} from './FollowSwitch';
import {MaskSummary} from './MaskSummary';

type MaskOptionsProps = {
  mask: Mask;
  masks: Mask[];
  playback: Playback;
  actions: MaskActions;
  onDone(): void;
};

const MASK_STYLES: MaskStyle[] = ['blur', 'solid'];

export function MaskOptions({
  mask,
  masks,
  playback,
  actions,
  onDone,
}: MaskOptionsProps): ReactElement {
  const {t} = useTranslation();
  const buttonStyle = !useIsLargeText() && styles.halfWidthButton;
  const isRegion = mask.patternType === 'manual';

  function decideMask(state: MaskState): void {
    actions.setMaskState(mask, state);
    onDone();
  }

  function deleteMask(): void {
    actions.deleteMask(mask);
    onDone();
  }

  return (
    <>
      {isRegion ? (
        <FollowSwitch
          key={mask.id}
          mask={mask}
          regionTitle={getMaskTitle(mask, masks)}
        />
      ) : (
        <MaskSummary mask={mask} masks={masks} />
      )}
      <View style={styles.fields}>
        <SegmentedControl
          label={t('privacyReview.style')}
          options={MASK_STYLES.map(value => ({
            value,
            label: t(`privacyReview.styles.${value}`),
          }))}
          value={mask.style}
          onChange={style => actions.setMaskStyle(mask, style)}
        />
        <RangeFields
          playback={playback}
          range={mask}
          minLengthMs={MIN_MASK_DURATION_MS}
          onChange={range => actions.setMaskRange(mask, range)}
        />
      </View>
      {isRegion ? (
        <View style={styles.buttons}>
          <Button
            label={t('common.delete')}
            icon={Trash}
            variant="destructive"
            onPress={deleteMask}
            isExpanded
            style={buttonStyle}
          />
          <Button
            label={t('common.done')}
            onPress={onDone}
            isExpanded
            style={buttonStyle}
          />
        </View>
      ) : (
        <View style={styles.buttons}>
          <Button
            label={t('privacyReview.reject')}
            variant="tonal"
            onPress={() => decideMask('rejected')}
            isExpanded
            style={buttonStyle}
          />
          <Button
            label={t('privacyReview.accept')}
            onPress={() => decideMask('accepted')}
            isExpanded
            style={buttonStyle}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: {gap: 8, paddingHorizontal: PAGE_PADDING, paddingTop: 4},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 12,
    paddingHorizontal: PAGE_PADDING,
  },
  halfWidthButton: {flexBasis: '45%'},
});
