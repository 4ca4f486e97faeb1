import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Appbar} from 'react-native-paper';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
} from '../../../stylesheets';
import {AppText} from '../content/AppText';
import {IconButton, type IconButtonProps} from '../controls/IconButton';
import {useElementSize} from '../hooks/useElementSize';
import {useCloseScreen} from '../hooks/useRootNavigation';
import {Wordmark} from './Wordmark';

type HeaderProps = {
  /** Without a title, the header shows the wordmark. */
  title?: string;
  left?: ReactNode;
  right?: ReactNode;
};

export function Header({title, left, right}: HeaderProps): ReactElement {
  const styles = useStyles();
  const [rightSize, handleRightLayout] = useElementSize();
  return (
    <Appbar.Header mode="small" style={styles.bar}>
      {/* Both sides have the same width, which keeps the title centred. */}
      <View style={[styles.side, {width: rightSize?.width}]}>{left}</View>
      <View style={styles.center}>
        {title === undefined ? (
          <Wordmark />
        ) : (
          <AppText
            role="heading"
            variant="subtitle"
            color="onAppBar"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {title}
          </AppText>
        )}
      </View>
      <View onLayout={handleRightLayout} style={styles.side}>
        {right}
      </View>
    </Appbar.Header>
  );
}

export function HeaderButton(
  props: Pick<IconButtonProps, 'icon' | 'label' | 'onPress' | 'isDisabled'>,
): ReactElement {
  return <IconButton {...props} color="onAppBar" iconSize={24} />;
}

export function BackButton(): ReactElement {
  const {t} = useTranslation();
  const closeScreen = useCloseScreen();
  return (
    <HeaderButton
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={closeScreen}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {height: 48, backgroundColor: colors.appBarBackground},
  side: {minWidth: MIN_TOUCH_SIZE, flexDirection: 'row'},
  center: {flex: 1, alignItems: 'center', paddingHorizontal: 4},
}));
