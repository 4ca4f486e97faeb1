import type {ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import licenses from '../../assets/licenses.json';
import {PAGE_PADDING} from '../../stylesheets';
import {AppText, Screen, useColumnStyle} from '../generic';
import type {RootScreenProps} from '../routes';

export function LicenseTextScreen({
  route,
}: RootScreenProps<'LicenseText'>): ReactElement {
  const {libraryName, textIndex} = route.params;
  const columnStyle = useColumnStyle();
  return (
    <Screen title={libraryName}>
      <FlatList
        data={licenses.texts[textIndex].split('\n\n')}
        contentContainerStyle={columnStyle}
        renderItem={({item: paragraph}) => (
          <AppText
            variant="bodySmall"
            accessibilityLanguage="en"
            style={styles.paragraph}>
            {paragraph}
          </AppText>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  paragraph: {paddingHorizontal: PAGE_PADDING, paddingTop: 16},
});
