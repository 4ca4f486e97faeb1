import Download from 'lucide-react-native/icons/download';
import Inbox from 'lucide-react-native/icons/inbox';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {Broadcast} from '../../models';
import {i18n} from '../../translation';
import {formatDuration} from '../../translation/formatters';
import {
  AppText,
  Button,
  describeError,
  formatDateTime,
  IconButton,
  joinDetails,
  Notice,
} from '../generic';
import {useBroadcastActions} from './useBroadcastActions';

type ImportBannerProps = {
  broadcasts: Broadcast[];
  onInboxChange(): Promise<unknown>;
  style: StyleProp<ViewStyle>;
};

type BroadcastRowProps = {
  broadcast: Broadcast;
  isDisabled: boolean;
  onImport(): void;
  onDiscard(): void;
};

function describeBroadcast({
  sidecar: {startedAt, endedAt, hasMic},
}: Broadcast): string {
  return joinDetails(
    formatDateTime(startedAt),
    formatDuration(Math.max(0, endedAt.getTime() - startedAt.getTime())),
    hasMic && i18n.t('projects.import.withNarration'),
  );
}

function BroadcastRow({
  broadcast,
  isDisabled,
  onImport,
  onDiscard,
}: BroadcastRowProps): ReactElement {
  const {t} = useTranslation();
  const description = describeBroadcast(broadcast);
  return (
    <View style={styles.row}>
      <AppText
        variant="caption"
        color="secondaryText"
        style={styles.description}>
        {description}
      </AppText>
      <IconButton
        icon={Trash}
        iconSize={20}
        label={`${t('projects.import.discard')}: ${description}`}
        isDisabled={isDisabled}
        onPress={onDiscard}
      />
      <IconButton
        icon={Download}
        iconSize={20}
        color="primary"
        label={`${t('projects.import.import')}: ${description}`}
        isDisabled={isDisabled}
        onPress={onImport}
      />
    </View>
  );
}

export function ImportBanner({
  broadcasts,
  onInboxChange,
  style,
}: ImportBannerProps): ReactElement | null {
  const {t} = useTranslation();
  const {importBroadcasts, discardBroadcast, isImporting, importErrorCode} =
    useBroadcastActions(onInboxChange);
  if (broadcasts.length === 0) {
    return null;
  }
  const isSingle = broadcasts.length === 1;
  const pendingTitle = isImporting
    ? t('projects.import.importing')
    : t('projects.import.ready', {count: broadcasts.length});
  const importLabel = isSingle
    ? t('projects.import.import')
    : t('projects.import.importAll');

  return (
    <Notice
      tone={importErrorCode ? 'error' : 'primary'}
      icon={importErrorCode ? undefined : Inbox}
      title={importErrorCode ? t('projects.import.failed') : pendingTitle}
      message={importErrorCode && describeError(importErrorCode).message}
      style={style}
      actions={
        <>
          {isSingle && (
            <Button
              isSmall
              variant={importErrorCode ? 'destructiveText' : 'text'}
              label={t('projects.import.discard')}
              isDisabled={isImporting}
              onPress={() => discardBroadcast(broadcasts[0])}
            />
          )}
          <Button
            isSmall
            label={importErrorCode ? t('common.retry') : importLabel}
            isLoading={isImporting}
            onPress={() => importBroadcasts(broadcasts)}
          />
        </>
      }>
      {isSingle ? (
        <AppText variant="caption" color="secondaryText">
          {describeBroadcast(broadcasts[0])}
        </AppText>
      ) : (
        broadcasts.map(broadcast => (
          <BroadcastRow
            key={broadcast.name}
            broadcast={broadcast}
            isDisabled={isImporting}
            onImport={() => importBroadcasts([broadcast])}
            onDiscard={() => discardBroadcast(broadcast)}
          />
        ))
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  description: {flex: 1, paddingVertical: 6},
});
