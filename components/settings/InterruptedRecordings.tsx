import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {toAppError, type InboxVideo} from '../../models';
import {PAGE_PADDING} from '../../stylesheets';
import {
  AppText,
  Button,
  formatDateTime,
  formatSize,
  joinDetails,
  Notice,
  useAction,
  useInbox,
  useOpenTab,
  usePrompt,
  useServices,
  useSnackbar,
} from '../generic';

type InterruptedRecordingProps = {
  video: InboxVideo;
  onInboxChange(): Promise<unknown>;
};

function InterruptedRecording({
  video,
  onInboxChange,
}: InterruptedRecordingProps): ReactElement {
  const {t} = useTranslation();
  const {imports} = useServices();
  const {confirmAction} = usePrompt();
  const {showMessage} = useSnackbar();
  const openTab = useOpenTab();
  const [isUnreadable, setIsUnreadable] = useState(false);

  const [repairVideo, isRepairing] = useAction(async () => {
    try {
      await imports.repairVideo(video);
    } catch (error) {
      if (toAppError(error).code !== 'video/unreadable') {
        throw error;
      }
      setIsUnreadable(true);
      return;
    }
    await onInboxChange();
    showMessage(t('settings.interrupted.repaired'), {
      label: t('settings.interrupted.show'),
      onPress: () => openTab('Projects'),
    });
  });

  const [deleteVideo] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('settings.interrupted.deleteTitle'),
      message: t('projects.import.discardMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await imports.discardVideo(video);
      await onInboxChange();
    }
  });

  return (
    <Notice
      tone={isUnreadable ? 'error' : 'warning'}
      title={t('settings.interrupted.title')}
      message={
        isUnreadable
          ? t('settings.interrupted.unreadable')
          : t('settings.interrupted.message')
      }
      actions={
        <>
          <Button
            isSmall
            variant="destructiveText"
            label={t('common.delete')}
            isDisabled={isRepairing}
            onPress={deleteVideo}
          />
          {!isUnreadable && (
            <Button
              isSmall
              label={t('settings.interrupted.repair')}
              isLoading={isRepairing}
              onPress={repairVideo}
            />
          )}
        </>
      }>
      <AppText variant="caption" color="secondaryText">
        {joinDetails(
          formatDateTime(video.modifiedAtMs),
          formatSize(video.sizeBytes),
        )}
      </AppText>
    </Notice>
  );
}

/** Lists the broadcasts that ended without a sidecar. */
export function InterruptedRecordings(): ReactElement | null {
  const {data: inbox, refetch} = useInbox();
  if (!inbox?.interruptedVideos.length) {
    return null;
  }
  return (
    <View style={styles.list}>
      {inbox.interruptedVideos.map(video => (
        <InterruptedRecording
          key={video.name}
          video={video}
          onInboxChange={refetch}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: 12, paddingHorizontal: PAGE_PADDING, paddingVertical: 12},
});
