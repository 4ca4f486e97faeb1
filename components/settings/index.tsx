import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PAGE_PADDING} from '../../stylesheets';
import {
  ListRow,
  PageHeading,
  Screen,
  ScrollColumn,
  SectionLabel,
  useRootNavigation,
  useServices,
} from '../generic';
import {DefaultsSection} from './DefaultsSection';
import {DeleteAllDataButton} from './DeleteAllDataButton';
import {InterruptedRecordings} from './InterruptedRecordings';
import {StorageBreakdown} from './StorageBreakdown';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {appVersion} = useServices().platform.deviceInfo.getDescription();
  return (
    <Screen>
      <ScrollColumn>
        <PageHeading>{t('common.tabs.settings')}</PageHeading>
        <InterruptedRecordings />
        <SectionLabel isFirst>{t('settings.defaultsHeading')}</SectionLabel>
        <DefaultsSection />
        <SectionLabel>{t('settings.storage.heading')}</SectionLabel>
        <StorageBreakdown />
        <SectionLabel>{t('settings.aboutHeading', {appVersion})}</SectionLabel>
        <ListRow
          title={t('settings.privacy.heading')}
          hasChevron
          onPress={() => navigation.navigate('PrivacyStatement')}
        />
        <ListRow
          title={t('settings.licenses.title')}
          hasChevron
          onPress={() => navigation.navigate('Licenses')}
        />
        <View style={styles.footer}>
          <DeleteAllDataButton />
        </View>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {paddingHorizontal: PAGE_PADDING, paddingTop: 16},
});
