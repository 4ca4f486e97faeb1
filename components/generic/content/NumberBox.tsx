import type {ReactElement} from 'react';
import {View} from 'react-native';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  radii,
} from '../../../stylesheets';
import {AppText} from './AppText';

type NumberBoxProps = {
  value: number;
  /** Pins the box to the bottom-left corner of its parent picture. */
  isInCorner?: boolean;
  isSmall?: boolean;
};

export function NumberBox({
  value,
  isInCorner,
  isSmall,
}: NumberBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        isSmall && styles.small,
        isInCorner && styles.corner,
      ]}>
      <AppText
        variant={isSmall ? 'badge' : 'label'}
        color="onPrimary"
        isTabular
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    minWidth: 26,
    minHeight: 26,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.primary,
  },
  small: {minWidth: 20, minHeight: 20},
  corner: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    borderTopLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
}));
