import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MaskGroup} from '../../../services/privacy/review/groupMasks';
import {MIN_TOUCH_SIZE, PAGE_PADDING} from '../../../stylesheets';
import {AppText, Button, Icon, Notice, useStoredValue} from '../../generic';

type ListHeaderProps = {
  projectId: string;
  groups: MaskGroup[];
  onAcceptAll(): void;
};

export function ListHeader({
  projectId,
  groups,
  onAcceptAll,
}: ListHeaderProps): ReactElement {
  const {t} = useTranslation();
  const corruptMaskCount = useStoredValue(storage =>
    storage.masks.countCorruptRecords(projectId),
  );
  const suggestionCount = groups.filter(
    group => group.state === 'suggested',
  ).length;
  const isReviewed = suggestionCount === 0;

  return (
    <>
      {corruptMaskCount > 0 && (
        <Notice
          tone="warning"
          title={t('privacyReview.corruptMasks.title', {
            count: corruptMaskCount,
          })}
          message={t('privacyReview.checkManually')}
          style={styles.notice}
        />
      )}
      {groups.length === 0 && corruptMaskCount === 0 && (
        <Notice
          icon={ScanSearch}
          title={t('privacyReview.nothingFound')}
          message={t('privacyReview.checkManually')}
          style={styles.notice}
        />
      )}
      {groups.length > 0 && (
        <View style={styles.summary}>
          {isReviewed && <Icon icon={CircleCheck} color="success" />}
          <AppText
            role="heading"
            aria-live="polite"
            variant="bodyStrong"
            style={styles.count}>
            {isReviewed
              ? t('privacyReview.allReviewed')
              : t('common.reviewCount', {count: suggestionCount})}
          </AppText>
          {!isReviewed && (
            <Button
              label={t('privacyReview.acceptAll')}
              variant="text"
              isSmall
              onPress={onAcceptAll}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: PAGE_PADDING, marginTop: 16, marginBottom: 8},
  summary: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginTop: 4,
    paddingLeft: PAGE_PADDING,
    paddingRight: 4,
  },
  count: {flex: 1},
});
