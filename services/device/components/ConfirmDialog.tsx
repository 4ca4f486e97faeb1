import {useRef, useState, type ReactElement} from 'react';
import {Platform, ScrollView, Text, useWindowDimensions} from 'react-native';
import Dialog from 'react-native-dialog';
import {TouchableRipple} from 'react-native-paper';
import {
  buttonPalettes,
  createThemedStyles,
  dialogButtonVariants,
  getRaisedColor,
  MAX_DIALOG_WIDTH,
  MAX_FONT_SCALE,
  radii,
  typography,
  useColors,
} from '../../../stylesheets';
import type {ConfirmDialogProps, DialogAction} from '../../interfaces';

const WINDOW_MARGIN = 24;
const MAX_WINDOW_HEIGHT_FRACTION = 0.8;

/** Replaces `Dialog.Button`, which has a fixed height on iOS, is 35 pt tall on Android and has no role. */
function ActionButton({label, role, onPress}: DialogAction): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const {foreground, background} = buttonPalettes[dialogButtonVariants[role]];
  return (
    <TouchableRipple
      borderless
      role="button"
      onPress={onPress}
      style={[
        styles.button,
        background && {backgroundColor: colors[background]},
      ]}>
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.buttonLabel, {color: colors[foreground]}]}>
        {label}
      </Text>
    </TouchableRipple>
  );
}

/**
 * Reports the user's answer only after the modal has closed: iOS cannot present the
 * share sheet, or another dialog, while a modal is being dismissed.
 */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  actions,
  onDismiss,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  const [isClosing, setIsClosing] = useState(false);
  const pendingCallbackRef = useRef<() => void>(undefined);

  function closeDialog(callback: () => void): void {
    // The buttons stay pressable during the fade; the first answer counts.
    pendingCallbackRef.current ??= callback;
    setIsClosing(true);
  }

  function runPendingCallback(): void {
    pendingCallbackRef.current?.();
  }

  // The container forwards these to its modal. `onDismiss` exists on iOS only.
  const modalProps = {
    [Platform.OS === 'ios' ? 'onDismiss' : 'onHide']: runPendingCallback,
    supportedOrientations: ['portrait', 'portrait-upside-down', 'landscape'],
    statusBarTranslucent: true,
    navigationBarTranslucent: true,
  };

  return (
    <Dialog.Container
      {...modalProps}
      visible={isVisible && !isClosing}
      useNativeDriver
      onBackdropPress={() => closeDialog(onDismiss)}
      onRequestClose={() => closeDialog(onDismiss)}
      headerStyle={styles.emptyHeader}
      blurStyle={styles.surface}
      contentStyle={[
        styles.dialog,
        styles.surface,
        {
          width: Math.min(MAX_DIALOG_WIDTH, width - 2 * WINDOW_MARGIN),
          maxHeight: height * MAX_WINDOW_HEIGHT_FRACTION,
        },
      ]}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={styles.content}>
        <Dialog.Title
          role="heading"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.title}>
          {title}
        </Dialog.Title>
        <Dialog.Description
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.message}>
          {message}
        </Dialog.Description>
        {actions.map(action => (
          <ActionButton
            key={action.label}
            {...action}
            onPress={() => closeDialog(action.onPress)}
          />
        ))}
      </ScrollView>
    </Dialog.Container>
  );
}

const useStyles = createThemedStyles(colors => ({
  dialog: {
    margin: 0,
    padding: 0,
    minWidth: 0,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.sheet,
  },
  surface: {backgroundColor: getRaisedColor(colors)},
  emptyHeader: {margin: 0},
  scrollView: {flexGrow: 0},
  content: {gap: 8, padding: 20, paddingBottom: 12},
  title: {
    ...typography.subtitle,
    fontWeight: 'normal',
    textAlign: 'left',
    color: colors.text,
  },
  message: {
    ...typography.bodySmall,
    marginTop: 0,
    marginBottom: 12,
    textAlign: 'left',
    color: colors.secondaryText,
  },
  button: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.control,
  },
  buttonLabel: {...typography.bodyStrong, textAlign: 'center'},
}));
