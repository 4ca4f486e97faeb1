import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  createThemedStyles,
  getRaisedColor,
  MAX_COLUMN_WIDTH,
  MOTION_DURATION_MS,
  PAGE_PADDING,
  radii,
} from '../../../stylesheets';
import {AppText} from '../content/AppText';
import {useDoubleTapCapture} from '../hooks/useDoubleTapCapture';
import {useModalRegistration} from './ModalBackground';

export type SheetProps = {
  isOpen: boolean;
  /** Called for a swipe down, a tap on the backdrop and the back button. It must clear `isOpen`. */
  onClose(): void;
  title?: string;
  /** When false, the screen behind the sheet stays visible and usable. */
  hasBackdrop?: boolean;
  children: ReactNode;
};

export const IsInSheetContext = createContext(false);

const ANIMATION_CONFIG = {duration: MOTION_DURATION_MS};

// The library's own background and handle carry English accessibility labels.
function SheetBackground({style}: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

export function SheetPanel({
  isOpen,
  onClose,
  title,
  hasBackdrop = true,
  children,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const wasOpenRef = useRef(isOpen);
  const shouldCaptureTouch = useDoubleTapCapture();
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, animatedIndex.value + 1),
  }));
  const marginHorizontal = Math.max(
    (width - MAX_COLUMN_WIDTH) / 2,
    insets.left,
    insets.right,
  );

  useModalRegistration(isOpen && hasBackdrop);

  // The library avoids the keyboard only for the sheet's own fields; the screen's would cover it.
  useEffect(() => {
    Keyboard.dismiss();
  }, [isOpen]);

  useEffect(() => {
    if (isOpen === wasOpenRef.current) {
      return;
    }
    wasOpenRef.current = isOpen;
    if (isOpen) {
      sheetRef.current?.expand();
    } else {
      sheetRef.current?.close();
    }
  }, [isOpen]);

  return (
    <View
      aria-hidden={!isOpen}
      collapsable={false}
      onAccessibilityEscape={onClose}
      onStartShouldSetResponderCapture={shouldCaptureTouch}
      style={[StyleSheet.absoluteFill, isOpen ? styles.open : styles.closing]}>
      {hasBackdrop && (
        <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
          <Pressable
            role="button"
            aria-label={t('common.closeSheet')}
            onPress={() => onClose()}
            style={styles.backdrop}
          />
        </Animated.View>
      )}
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose
        enableBlurKeyboardOnGesture
        keyboardBlurBehavior="restore"
        topInset={insets.top + 8}
        onClose={isOpen ? onClose : undefined}
        style={{marginHorizontal}}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={{paddingBottom: insets.bottom + 12}}>
            {title !== undefined && (
              <AppText role="heading" variant="subtitle" style={styles.title}>
                {title}
              </AppText>
            )}
            <IsInSheetContext value>{children}</IsInSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  open: {pointerEvents: 'box-none'},
  // Swallows the second tap of a double tap, which would otherwise reach the screen below.
  closing: {pointerEvents: 'box-only'},
  backdrop: {flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.5)'},
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: getRaisedColor(colors),
    boxShadow: '0 -2px 16px rgba(0, 0, 0, 0.16)',
    pointerEvents: 'none',
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: 8,
    marginBottom: 12,
    borderRadius: 2,
    backgroundColor: `${colors.secondaryText}55`,
  },
  title: {paddingHorizontal: PAGE_PADDING, paddingBottom: 8},
}));
