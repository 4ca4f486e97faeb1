import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  createThemedStyles,
  MAX_COLUMN_WIDTH,
  PAGE_PADDING,
} from '../../../stylesheets';
import {useBottomInset} from './useBottomInset';

type ActionBarProps = {
  /** `Button`s, which wrap onto further lines when they do not fit. */
  children: ReactNode;
  /** Holds `ToolbarButton`s, in one line. */
  isToolbar?: boolean;
};

export function ActionBar({children, isToolbar}: ActionBarProps): ReactElement {
  const styles = useStyles();
  const {left, right} = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <View
      style={[
        styles.bar,
        {paddingLeft: left, paddingRight: right, paddingBottom: bottomInset},
      ]}>
      <View style={[styles.row, isToolbar ? styles.toolbar : styles.buttons]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
    backgroundColor: colors.background,
  },
  row: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  buttons: {
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: 12,
  },
  toolbar: {padding: 4},
}));
