import Cpu from 'lucide-react-native/icons/cpu';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PAGE_PADDING} from '../../stylesheets';
import {
  AppText,
  IconTile,
  Notice,
  PageHeading,
  Screen,
  ScrollColumn,
} from '../generic';

const TOPICS = [
  {key: 'storage', icon: Smartphone},
  {key: 'network', icon: WifiOff},
  {key: 'analysis', icon: Cpu},
  {key: 'masks', icon: EyeOff},
  {key: 'sharing', icon: Share},
] as const;

export function PrivacyStatementScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('settings.privacy.title')}>
      <ScrollColumn>
        <PageHeading>{t('settings.privacy.heading')}</PageHeading>
        <View style={styles.topics}>
          {TOPICS.map(({key, icon}) => (
            <View key={key} accessible style={styles.topic}>
              <IconTile icon={icon} />
              <View style={styles.text}>
                <AppText variant="bodyStrong">
                  {t(`settings.privacy.${key}.title`)}
                </AppText>
                <AppText variant="bodySmall" color="secondaryText">
                  {t(`settings.privacy.${key}.message`)}
                </AppText>
              </View>
            </View>
          ))}
          <Notice
            tone="warning"
            title={t('common.detectionWarning')}
            message={t('settings.privacy.limits')}
          />
        </View>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topics: {gap: 20, padding: PAGE_PADDING},
  topic: {flexDirection: 'row', gap: 12},
  text: {flex: 1, gap: 2},
});
