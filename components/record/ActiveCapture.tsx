import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Badge,
  Card,
  EmptyState,
  NumberBox,
  ScrollColumn,
  useIsShortWindow,
  useProject,
} from '../generic';
import {RecordingIndicator} from './RecordingIndicator';
import {STOP_BROADCAST_KEY} from './stopBroadcastKey';

const BROADCAST_INSTRUCTION_KEYS = [
  'record.broadcast.openApp',
  STOP_BROADCAST_KEY,
  'record.broadcast.comeBack',
] as const;

function LargeIndicator(): ReactElement | null {
  return useIsShortWindow() ? null : (
    <RecordingIndicator size={96} color="recordingIndicator" />
  );
}

export function ActiveRecording({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const {t} = useTranslation();
  const hasMic = useProject(projectId)?.hasMic;
  return (
    <ScrollColumn contentStyle={styles.column}>
      <EmptyState
        isInline
        illustration={<LargeIndicator />}
        title={t('record.active.title')}
        message={t('record.active.message')}>
        <View style={styles.centered}>
          {hasMic ? (
            <Badge icon={Mic} label={t('record.active.withNarration')} />
          ) : (
            <Badge
              icon={MicOff}
              tone="neutral"
              label={t('record.active.withoutNarration')}
            />
          )}
        </View>
      </EmptyState>
    </ScrollColumn>
  );
}

export function ActiveBroadcast(): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      illustration={<LargeIndicator />}
      title={t('record.broadcast.title')}
      message={t('record.broadcast.message')}>
      <Card contentStyle={styles.instructions}>
        {BROADCAST_INSTRUCTION_KEYS.map((key, index) => (
          <View key={key} accessible style={styles.instruction}>
            <NumberBox value={index + 1} />
            <AppText variant="bodySmall" style={styles.instructionText}>
              {t(key)}
            </AppText>
          </View>
        ))}
      </Card>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  column: {justifyContent: 'center'},
  centered: {alignItems: 'center'},
  // In a parent of automatic width, Yoga stretches a growing child to the window's height.
  instructions: {flexGrow: 0, gap: 16, padding: 16},
  instruction: {flexDirection: 'row', alignItems: 'center', gap: 12},
  instructionText: {flexShrink: 1},
});
