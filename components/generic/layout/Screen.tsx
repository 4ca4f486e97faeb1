import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../../stylesheets';
import {useDoubleTapCapture} from '../hooks/useDoubleTapCapture';
import {setContentBottom} from '../overlays/FloatingArea';
import {BackButton, Header} from './Header';
import {useBottomInset} from './useBottomInset';

type ScreenProps = {
  /** With a title, the header has a back button; without one, it shows the wordmark. */
  title?: string;
  /** Replaces the back button. */
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
  /** An `ActionBar`. */
  footer?: ReactNode;
  /** The height of controls at the bottom of `children` that the snackbar must not cover. */
  snackbarClearance?: number;
  children: ReactNode;
};

/** The frame of every route. It keeps its content clear of the safe areas and the keyboard. */
export function Screen({
  title,
  headerLeft,
  headerRight,
  footer,
  snackbarClearance = 0,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const {left, right} = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isFocused = useIsFocused();
  const shouldCaptureTouch = useDoubleTapCapture(
    headerLeft ? 'customButton' : 'backButton',
  );
  const [measuredBottom, setMeasuredBottom] = useState(0);

  useEffect(() => {
    if (isFocused && measuredBottom > 0) {
      setContentBottom(measuredBottom - snackbarClearance);
    }
  }, [isFocused, measuredBottom, snackbarClearance]);

  // An edge-to-edge Android window is not resized for the keyboard, so both platforms need
  // padding. The negative offset lets the keyboard cover the bottom inset.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      onStartShouldSetResponderCapture={shouldCaptureTouch}
      style={styles.screen}>
      <Header
        title={title}
        left={headerLeft ?? (title !== undefined && <BackButton />)}
        right={headerRight}
      />
      <View
        onLayout={({nativeEvent: {layout}}) =>
          setMeasuredBottom(layout.y + layout.height)
        }
        style={[styles.content, {marginLeft: left, marginRight: right}]}>
        {children}
      </View>
      {footer || <View style={{height: bottomInset}} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flex: 1},
}));
