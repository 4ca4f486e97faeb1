import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  MAX_COLUMN_WIDTH,
  MIN_TOUCH_SIZE,
  PAGE_PADDING,
  radii,
} from '../../stylesheets';
import {usePlatformComponents} from '../generic';

const ROW_COUNT = 6;

export function ProjectsSkeleton(): ReactElement {
  const {t} = useTranslation();
  const {Skeleton} = usePlatformComponents();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.column}>
      <Skeleton>
        <View>
          <View style={styles.heading} />
          <View style={styles.search} />
          {range(ROW_COUNT).map(index => (
            <View key={index} style={styles.row}>
              <View style={styles.thumbnail} />
              <View style={styles.lines}>
                <View style={styles.title} />
                <View style={styles.date} />
                <View style={styles.badge} />
              </View>
            </View>
          ))}
        </View>
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    padding: PAGE_PADDING,
  },
  heading: {
    width: 112,
    height: 24,
    marginVertical: 4,
    borderRadius: radii.control,
  },
  search: {height: MIN_TOUCH_SIZE, marginTop: 12, borderRadius: 8},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: 24},
  thumbnail: {width: 64, height: 76, borderRadius: radii.control},
  lines: {flex: 1, gap: 8},
  title: {width: '72%', height: 16, borderRadius: 4},
  date: {width: '40%', height: 12, borderRadius: 4},
  badge: {width: 56, height: 20, borderRadius: 10},
});
