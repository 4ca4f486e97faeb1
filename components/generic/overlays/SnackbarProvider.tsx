import {
  createContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {AccessibilityInfo, Platform, StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {MAX_COLUMN_WIDTH, radii} from '../../../stylesheets';
import {i18n} from '../../../translation';
import {useRequiredContext} from '../data/contexts';
import {useIsRecording} from '../data/useProgress';
import {FloatingArea, STOP_CONTROL_CLEARANCE} from './FloatingArea';

type SnackbarAction = {label: string; onPress(): void};

/** A new message replaces the current one. */
export type SnackbarController = {
  showMessage(text: string, action?: SnackbarAction): void;
  /** `onUndo` must handle its own failure: pass a function from `useAction`. */
  showUndo(text: string, onUndo: () => void): void;
  hideMessage(): void;
};

type Message = {
  id: number;
  text: string;
  action?: SnackbarAction;
  isVisible: boolean;
};

const MIN_DURATION_MS = 4000;
const MIN_DURATION_WITH_ACTION_MS = 8000;
const READING_MS_PER_CHARACTER = 70;

const SnackbarContext = createContext<SnackbarController | undefined>(
  undefined,
);

export function useSnackbar(): SnackbarController {
  return useRequiredContext(SnackbarContext, 'SnackbarContext');
}

function getDurationMs({text, action}: Message): number {
  return Math.max(
    action ? MIN_DURATION_WITH_ACTION_MS : MIN_DURATION_MS,
    text.length * READING_MS_PER_CHARACTER,
  );
}

export function SnackbarProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [message, setMessage] = useState<Message>();
  const isRecording = useIsRecording();

  const controller = useMemo<SnackbarController>(() => {
    function showMessage(text: string, action?: SnackbarAction): void {
      setMessage(current => ({
        id: (current?.id ?? 0) + 1,
        text,
        action,
        isVisible: true,
      }));
      // iOS has no live regions.
      if (Platform.OS === 'ios') {
        AccessibilityInfo.announceForAccessibility(text);
      }
    }
    return {
      showMessage,
      showUndo: (text, onUndo) =>
        showMessage(text, {
          label: i18n.t('common.undo'),
          onPress: () => onUndo(),
        }),
      hideMessage: () =>
        setMessage(current => current && {...current, isVisible: false}),
    };
  }, []);

  /** Leaves a newer message visible: an action can show one before Paper dismisses its own. */
  function dismissMessage(id: number): void {
    setMessage(current =>
      current?.id === id ? {...current, isVisible: false} : current,
    );
  }

  return (
    <SnackbarContext value={controller}>
      {children}
      {message && (
        <FloatingArea>
          <Snackbar
            key={message.id}
            visible={message.isVisible}
            duration={getDurationMs(message)}
            action={
              message.action && {...message.action, contentStyle: styles.action}
            }
            onDismiss={() => dismissMessage(message.id)}
            wrapperStyle={[
              styles.wrapper,
              isRecording && styles.aboveStopControl,
            ]}
            pointerEvents={message.isVisible ? 'auto' : 'none'}
            style={styles.snackbar}>
            {message.text}
          </Snackbar>
        </FloatingArea>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  wrapper: {maxWidth: MAX_COLUMN_WIDTH, paddingBottom: 0},
  aboveStopControl: {paddingBottom: STOP_CONTROL_CLEARANCE},
  snackbar: {borderRadius: radii.card},
  action: {minHeight: 44},
});
