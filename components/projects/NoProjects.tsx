import CircleDot from 'lucide-react-native/icons/circle-dot';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Button,
  EmptyState,
  Icon,
  useInbox,
  useIsShortWindow,
  useOpenTab,
} from '../generic';
import {GuideIllustration} from './GuideIllustration';

export function NoProjects(): ReactElement {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const isShortWindow = useIsShortWindow();
  const hasBroadcasts = Boolean(useInbox().data?.broadcasts.length);
  const illustration = !isShortWindow && <GuideIllustration />;
  if (hasBroadcasts) {
    return (
      <View style={styles.centered}>
        <EmptyState
          isInline
          illustration={illustration}
          title={t('projects.empty.pendingTitle')}
          message={t('projects.empty.pendingMessage')}
        />
      </View>
    );
  }
  return (
    <View style={styles.centered}>
      <EmptyState
        isInline
        illustration={illustration}
        title={t('projects.empty.title')}
        message={t('projects.empty.message')}>
        <Button
          icon={CircleDot}
          label={t('common.tabs.record')}
          onPress={() => openTab('Record')}
        />
        <View style={styles.privacyNote}>
          <Icon icon={Lock} size={14} />
          <AppText
            variant="caption"
            color="secondaryText"
            style={styles.privacyText}>
            {t('projects.empty.privacyNote')}
          </AppText>
        </View>
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: {flexGrow: 1, justifyContent: 'center'},
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: 4,
  },
  privacyText: {flexShrink: 1},
});
