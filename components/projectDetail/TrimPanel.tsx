import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Project} from '../../models';
import {listStepsInRange} from '../../services/export/content/guideContent';
import {PAGE_PADDING} from '../../stylesheets';
import {formatTimecode} from '../../translation/formatters';
import {
  ActionBar,
  AppText,
  Badge,
  Button,
  ScrollColumn,
  useSteps,
} from '../generic';
import {RangeFields, type Playback} from '../player';
import {useTrimSelection} from './useTrimSelection';

type TrimPanelProps = {project: Project; playback: Playback};

type TrimBarProps = {project: Project; onDone(): void};

export function TrimPanel({project, playback}: TrimPanelProps): ReactElement {
  const {t} = useTranslation();
  const {range, minLengthMs, onChange} = useTrimSelection(project);
  const steps = useSteps(project.id);
  const excludedStepCount =
    steps.length - listStepsInRange(steps, range).length;

  return (
    <ScrollColumn contentStyle={styles.panel}>
      <View style={styles.summary}>
        <AppText variant="bodyStrong" isTabular>
          {t('projectDetail.trim.summary', {
            length: formatTimecode(range.endMs - range.startMs),
            total: formatTimecode(project.durationMs),
          })}
        </AppText>
        {excludedStepCount > 0 && (
          <Badge
            tone="warning"
            label={t('projectDetail.trim.excludedStepCount', {
              count: excludedStepCount,
            })}
          />
        )}
      </View>
      <RangeFields
        playback={playback}
        range={range}
        minLengthMs={minLengthMs}
        onChange={onChange}
      />
      <AppText variant="caption" color="secondaryText">
        {t('projectDetail.trim.explanation')}
      </AppText>
    </ScrollColumn>
  );
}

export function TrimBar({project, onDone}: TrimBarProps): ReactElement {
  const {t} = useTranslation();
  const {onChange} = useTrimSelection(project);
  return (
    <ActionBar>
      <Button
        label={t('projectDetail.trim.reset')}
        variant="tonal"
        style={styles.firstButton}
        isDisabled={!project.trimRange}
        onPress={() => onChange({startMs: 0, endMs: project.durationMs})}
      />
      <Button label={t('common.done')} isExpanded onPress={onDone} />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  firstButton: {minWidth: '49%'},
  panel: {padding: PAGE_PADDING, gap: 8},
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
