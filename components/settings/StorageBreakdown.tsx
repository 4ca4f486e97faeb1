import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles, PAGE_PADDING, useColors} from '../../stylesheets';
import {
  AppText,
  Button,
  formatSize,
  ListRow,
  useStorageUsage,
} from '../generic';

const CATEGORIES = [
  {key: 'videoBytes', color: 'primary'},
  {key: 'exportBytes', color: 'highlight'},
  {key: 'imageBytes', color: 'secondaryText'},
] as const;

export function StorageBreakdown(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const {data: usage, isError, refetch} = useStorageUsage();
  if (isError) {
    return (
      <ListRow
        title={t('settings.storage.failed')}
        actions={
          <Button
            isSmall
            variant="text"
            label={t('common.retry')}
            onPress={refetch}
          />
        }
      />
    );
  }

  return (
    <View accessible style={styles.section}>
      <View style={styles.figures}>
        <AppText variant="title" color={usage ? 'text' : 'secondaryText'}>
          {usage
            ? t('settings.storage.used', {size: formatSize(usage.totalBytes)})
            : t('settings.storage.measuring')}
        </AppText>
        {usage && (
          <AppText variant="caption" color="secondaryText">
            {t('captureChecks.storageFree', {
              size: formatSize(usage.freeBytes),
            })}
          </AppText>
        )}
      </View>
      <View style={[styles.bar, !usage?.totalBytes && styles.emptyBar]}>
        {usage &&
          CATEGORIES.filter(({key}) => usage[key] > 0).map(({key, color}) => (
            <View
              key={key}
              style={[
                styles.segment,
                {flexGrow: usage[key], backgroundColor: colors[color]},
              ]}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {CATEGORIES.map(({key, color}) => (
          <View key={key} style={styles.legendItem}>
            <View
              style={[styles.legendDot, {backgroundColor: colors[color]}]}
            />
            <AppText variant="caption" color="secondaryText">
              {t(`settings.storage.${key}`)} {usage && formatSize(usage[key])}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  section: {
    gap: 10,
    paddingHorizontal: PAGE_PADDING,
    paddingTop: 8,
    paddingBottom: 12,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  bar: {
    height: 10,
    flexDirection: 'row',
    gap: 2,
    borderRadius: 5,
    overflow: 'hidden',
  },
  emptyBar: {backgroundColor: colors.outline},
  segment: {flexBasis: 4},
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 4},
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: 4},
  legendDot: {width: 10, height: 10, borderRadius: 5},
}));
