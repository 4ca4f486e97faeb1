import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import licenses from '../../assets/licenses.json';
import {PAGE_PADDING} from '../../stylesheets';
import {
  AppText,
  joinDetails,
  ListRow,
  Screen,
  useColumnStyle,
} from '../generic';
import type {RootScreenProps} from '../routes';

export function LicensesScreen({
  navigation,
}: RootScreenProps<'Licenses'>): ReactElement {
  const {t} = useTranslation();
  const columnStyle = useColumnStyle();
  return (
    <Screen title={t('settings.licenses.title')}>
      <FlatList
        data={licenses.libraries}
        keyExtractor={library => library.name}
        contentContainerStyle={columnStyle}
        ListHeaderComponent={
          <AppText
            variant="bodySmall"
            color="secondaryText"
            style={styles.introduction}>
            {t('settings.licenses.introduction')}
          </AppText>
        }
        renderItem={({item: {name, version, licenseId, textIndex}}) => (
          <ListRow
            title={name}
            subtitle={joinDetails(licenseId, version)}
            hasChevron
            onPress={() =>
              navigation.navigate('LicenseText', {libraryName: name, textIndex})
            }
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {padding: PAGE_PADDING, paddingBottom: 8},
});
