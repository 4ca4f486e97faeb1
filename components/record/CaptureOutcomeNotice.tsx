import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import type {ErrorCode} from '../../models';
import {PAGE_PADDING} from '../../stylesheets';
import {
  Button,
  describeError,
  Notice,
  useProject,
  useRootNavigation,
  useServices,
} from '../generic';

function FailureNotice({code}: {code: ErrorCode}): ReactElement {
  const {title, remedy} = describeError(code);
  return (
    <Notice
      tone={code === 'capture/declined' ? 'warning' : 'error'}
      title={title}
      message={remedy}
      style={styles.notice}
    />
  );
}

function InterruptionNotice({
  projectId,
}: {
  projectId: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const stopReason = useProject(projectId)?.stopReason;
  if (!stopReason || stopReason === 'user') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t('record.interrupted.title')}
      message={`${t(`record.interrupted.reasons.${stopReason}`)} ${t(
        'record.interrupted.saved',
      )}`}
      actions={
        <Button
          isSmall
          variant="text"
          label={t('common.open')}
          onPress={() => navigation.navigate('ProjectDetail', {projectId})}
        />
      }
      style={styles.notice}
    />
  );
}

/** Explains why the last attempt did not start, saved nothing or ended by itself. */
export function CaptureOutcomeNotice({
  startErrorCode,
}: {
  startErrorCode: ErrorCode | undefined;
}): ReactElement | null {
  const outcome = useStore(useServices().recording.state, state =>
    state.phase === 'idle' ? state.outcome : undefined,
  );
  if (startErrorCode) {
    return <FailureNotice code={startErrorCode} />;
  }
  if (outcome?.kind === 'failed') {
    return <FailureNotice code={outcome.errorCode} />;
  }
  return outcome ? <InterruptionNotice projectId={outcome.projectId} /> : null;
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: PAGE_PADDING, marginVertical: 12},
});
