import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import {toAppError, type ErrorCode} from '../../models';
import type {CaptureAvailability} from '../../services/interfaces';
import {PAGE_PADDING} from '../../stylesheets';
import {
  AppText,
  ErrorState,
  LanguageRow,
  PageHeading,
  Screen,
  ScrollColumn,
  SectionLabel,
  SwitchRow,
  useAction,
  useIsLargeText,
  useServices,
  useSettings,
} from '../generic';
import {CaptureCheckList} from './CaptureCheckList';
import {CaptureOutcomeNotice} from './CaptureOutcomeNotice';
import {RecordButtons} from './RecordButtons';
import {STOP_BROADCAST_KEY} from './stopBroadcastKey';
import {useCaptureChecks} from './useCaptureChecks';

type RecordSetupProps = {availability: CaptureAvailability | undefined};

export function RecordSetup({availability}: RecordSetupProps): ReactElement {
  const {t} = useTranslation();
  const {platform, recording, storage} = useServices();
  const isLargeText = useIsLargeText();
  const {isMicrophoneEnabled} = useSettings();
  const {
    data: checks,
    error: checksError,
    refetch: repeatChecks,
  } = useCaptureChecks(availability);
  const [startErrorCode, setStartErrorCode] = useState<ErrorCode>();
  const canRecord = checks?.every(check => check.result !== 'fail') ?? false;

  const [startCapture, isStarting] = useAction(
    async (requestCapture: () => Promise<void>) => {
      setStartErrorCode(undefined);
      try {
        await requestCapture();
      } catch (error) {
        setStartErrorCode(toAppError(error).code);
        await repeatChecks();
      }
    },
  );

  const [setMicrophoneEnabled] = useAction(async (isEnabled: boolean) => {
    storage.settings.updateSettings({isMicrophoneEnabled: isEnabled});
    if (isEnabled) {
      await platform.permissions.requestPermission('microphone');
      repeatChecks();
    }
  });

  const buttons = (
    <RecordButtons
      isDisabled={!canRecord || isStarting}
      onRecordInApp={() => startCapture(recording.startRecording)}
      onRecordOtherApp={() => startCapture(recording.startBroadcast)}
    />
  );

  // Enlarged buttons scroll with the page: in the footer they would cover most of it.
  return (
    <Screen footer={!isLargeText && buttons}>
      {/* The key scrolls back to the top, where a failure is reported. */}
      <ScrollColumn key={startErrorCode}>
        <PageHeading>{t('common.tabs.record')}</PageHeading>
        <CaptureOutcomeNotice startErrorCode={startErrorCode} />
        <SectionLabel isFirst>{t('record.checksHeading')}</SectionLabel>
        {checksError ? (
          <ErrorState
            isInline
            code={toAppError(checksError).code}
            onRetry={repeatChecks}
          />
        ) : (
          <CaptureCheckList checks={checks} onRepeatChecks={repeatChecks} />
        )}
        <SectionLabel>{t('record.narrationHeading')}</SectionLabel>
        <SwitchRow
          title={t('record.microphoneNarration')}
          subtitle={
            isMicrophoneEnabled && Platform.OS === 'ios'
              ? t('record.broadcast.microphoneIos')
              : undefined
          }
          isOn={isMicrophoneEnabled}
          onChange={setMicrophoneEnabled}
        />
        <LanguageRow title={t('record.transcriptionLanguage')} />
        <AppText
          variant="caption"
          color="secondaryText"
          style={styles.guidance}>
          {`${t('record.broadcast.question')} ${t(STOP_BROADCAST_KEY)}`}
        </AppText>
        {isLargeText && buttons}
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  guidance: {paddingHorizontal: PAGE_PADDING, paddingVertical: 8},
});
