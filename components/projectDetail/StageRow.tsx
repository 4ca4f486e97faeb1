import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Minus from 'lucide-react-native/icons/minus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ProcessingNote} from '../../models';
import type {ProcessingStage} from '../../services/processing/progress';
import {AppText, IconTile, joinDetails} from '../generic';

type StageRowProps = {
  stage: ProcessingStage;
  status: 'pending' | 'running' | 'done';
  value?: string;
  note?: ProcessingNote;
};

const TILE_PROPS = {
  pending: {icon: CircleDashed, tone: 'neutral'},
  running: {icon: CircleDashed, tone: 'primary', isLoading: true},
  done: {icon: Check, tone: 'success'},
  skipped: {icon: Minus, tone: 'neutral'},
} as const;

export function StageRow({
  stage,
  status,
  value,
  note,
}: StageRowProps): ReactElement {
  const {t} = useTranslation();
  const name = t(`projectDetail.processing.stages.${stage}`);
  const noteText = note && t(`projectDetail.notes.${note}`);

  return (
    <View
      accessible
      aria-label={joinDetails(
        name,
        t(`projectDetail.processing.statuses.${status}`),
        value,
        noteText,
      )}
      style={styles.row}>
      <IconTile
        {...TILE_PROPS[note ? 'skipped' : status]}
        shape="circle"
        size={30}
      />
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText color={status === 'pending' ? 'secondaryText' : 'text'}>
            {name}
          </AppText>
          {value !== undefined && (
            <AppText variant="caption" color="secondaryText" isTabular>
              {value}
            </AppText>
          )}
        </View>
        {noteText !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {noteText}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  text: {flex: 1},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
