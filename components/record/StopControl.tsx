import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActivityIndicator, TouchableRipple} from 'react-native-paper';
import {useStore} from 'zustand';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  radii,
  useColors,
} from '../../stylesheets';
import {formatDuration} from '../../translation/formatters';
import {AppText, useServices} from '../generic';
import {FloatingArea} from '../generic/overlays/FloatingArea';
import {RecordingIndicator} from './RecordingIndicator';
import {useRecordingOutcomeRouting} from './useRecordingOutcomeRouting';

/** Shorter than a second, so that timer drift never skips a displayed second. */
const CLOCK_INTERVAL_MS = 250;

function ElapsedTime({startedAtMs}: {startedAtMs: number}): ReactElement {
  const [elapsedText, setElapsedText] = useState(formatDuration(0));

  useEffect(() => {
    function updateText(): void {
      setElapsedText(formatDuration(Math.max(0, Date.now() - startedAtMs)));
    }
    updateText();
    const interval = setInterval(updateText, CLOCK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [startedAtMs]);

  return (
    <AppText
      role="timer"
      variant="bodyStrong"
      color="onAppBar"
      isTabular
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {elapsedText}
    </AppText>
  );
}

/** Floats over every screen during an in-app recording. */
export function StopControl(): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const {recording} = useServices();
  const state = useStore(recording.state);
  useRecordingOutcomeRouting();
  if (state.phase !== 'recording' && state.phase !== 'stopping') {
    return null;
  }
  const isStopping = state.phase === 'stopping';

  return (
    <FloatingArea>
      <View style={styles.control}>
        <RecordingIndicator size={20} color="onAppBar" />
        <ElapsedTime startedAtMs={state.startedAtMs} />
        <TouchableRipple
          borderless
          role="button"
          aria-label={t('record.stopRecording')}
          aria-busy={isStopping}
          disabled={isStopping}
          onPress={() => recording.stopRecording()}
          style={styles.button}>
          <View style={styles.buttonContent}>
            {isStopping ? (
              <ActivityIndicator
                aria-hidden
                size={14}
                color={colors.recordingIndicator}
              />
            ) : (
              <View style={styles.stopSymbol} />
            )}
            <AppText
              variant="bodyStrong"
              color="recordingIndicator"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {isStopping ? t('record.saving') : t('record.stop')}
            </AppText>
          </View>
        </TouchableRipple>
      </View>
    </FloatingArea>
  );
}

const useStyles = createThemedStyles(colors => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginBottom: 16,
    padding: 4,
    paddingLeft: 12,
    borderRadius: radii.card,
    backgroundColor: colors.recordingIndicator,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.28)',
  },
  button: {
    marginLeft: 8,
    borderRadius: radii.control,
    backgroundColor: colors.onAppBar,
  },
  buttonContent: {
    height: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
  },
  stopSymbol: {
    width: 14,
    height: 14,
    borderRadius: 3,
    backgroundColor: colors.recordingIndicator,
  },
}));
