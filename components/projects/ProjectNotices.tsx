import Radio from 'lucide-react-native/icons/radio';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {toAppError} from '../../models';
import {PAGE_PADDING} from '../../stylesheets';
import {
  Button,
  describeError,
  Notice,
  useCaptureAvailability,
  useInbox,
  useOpenTab,
} from '../generic';
import {STOP_BROADCAST_KEY} from '../record/stopBroadcastKey';
import {ImportBanner} from './ImportBanner';
import {UnreadableProjectsNotice} from './UnreadableProjectsNotice';

/** Reports the recordings that the list cannot show. */
export function ProjectNotices(): ReactElement {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const isBroadcasting = useCaptureAvailability() === 'broadcasting';
  const {data: inbox, error, refetch} = useInbox();
  const inboxFailure =
    error && describeError(toAppError(error, 'inbox/unavailable').code);
  const interruptedCount = inbox?.interruptedVideos.length ?? 0;

  return (
    <>
      {isBroadcasting && (
        <Notice
          tone="error"
          icon={Radio}
          title={t('record.broadcast.title')}
          message={t(STOP_BROADCAST_KEY)}
          style={styles.notice}
        />
      )}
      {inboxFailure && (
        <Notice
          tone="warning"
          title={inboxFailure.title}
          message={inboxFailure.remedy}
          actions={
            <Button
              isSmall
              variant="text"
              label={t('common.retry')}
              onPress={refetch}
            />
          }
          style={styles.notice}
        />
      )}
      <ImportBanner
        broadcasts={inbox?.broadcasts ?? []}
        onInboxChange={refetch}
        style={styles.notice}
      />
      {interruptedCount > 0 && (
        <Notice
          tone="warning"
          title={t('projects.interrupted.title', {count: interruptedCount})}
          message={t('projects.interrupted.message')}
          actions={
            <Button
              isSmall
              variant="text"
              label={t('projects.interrupted.openSettings')}
              onPress={() => openTab('Settings')}
            />
          }
          style={styles.notice}
        />
      )}
      <UnreadableProjectsNotice style={styles.notice} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: PAGE_PADDING, marginTop: 12},
});
