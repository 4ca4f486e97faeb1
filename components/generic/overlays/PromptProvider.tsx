import {
  createContext,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import type {DialogAction} from '../../../services/interfaces';
import {usePlatformComponents, useRequiredContext} from '../data/contexts';
import {useDoubleTapCapture} from '../hooks/useDoubleTapCapture';

type Choice<Value> = Pick<DialogAction, 'label' | 'role'> & {value: Value};

type ChoicePrompt<Value> = {
  title: string;
  message: string;
  choices: Choice<Value>[];
};

type ConfirmPrompt = {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
};

/** Each promise resolves after the dialog has closed. A prompt requested while one is open counts as cancelled. */
export type PromptController = {
  confirmAction(prompt: ConfirmPrompt): Promise<boolean>;
  /** Appends Cancel to `choices`; cancelling resolves with undefined. */
  requestChoice<const Value>(
    prompt: ChoicePrompt<Value>,
  ): Promise<Value | undefined>;
};

type Dialog = {
  id: number;
  isVisible: boolean;
  title: string;
  message: string;
  actions: DialogAction[];
  onCancel(): void;
};

const PromptContext = createContext<PromptController | undefined>(undefined);

export function usePrompt(): PromptController {
  return useRequiredContext(PromptContext, 'PromptContext');
}

export function PromptProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {t} = useTranslation();
  const {ConfirmDialog} = usePlatformComponents();
  const [dialog, setDialog] = useState<Dialog>();
  const isOpenRef = useRef(false);
  const shouldCaptureTouch = useDoubleTapCapture();

  const controller = useMemo<PromptController>(() => {
    async function requestChoice<Value>({
      title,
      message,
      choices,
    }: ChoicePrompt<Value>): Promise<Value | undefined> {
      if (isOpenRef.current) {
        return undefined;
      }
      isOpenRef.current = true;
      Keyboard.dismiss();
      const chosenValue = await new Promise<Value | undefined>(resolve =>
        setDialog(current => ({
          id: (current?.id ?? 0) + 1,
          isVisible: true,
          title,
          message,
          actions: choices.map(({label, role, value}) => ({
            label,
            role,
            onPress: () => resolve(value),
          })),
          onCancel: () => resolve(undefined),
        })),
      );
      isOpenRef.current = false;
      setDialog(current => current && {...current, isVisible: false});
      return chosenValue;
    }

    return {
      requestChoice,
      async confirmAction({title, message, confirmLabel, isDestructive}) {
        const role = isDestructive ? 'destructive' : 'primary';
        const isConfirmed = await requestChoice({
          title,
          message,
          choices: [{label: confirmLabel, role, value: true}],
        });
        return isConfirmed ?? false;
      },
    };
  }, []);

  return (
    <PromptContext value={controller}>
      {children}
      {dialog && (
        <View
          aria-modal={dialog.isVisible}
          onStartShouldSetResponderCapture={shouldCaptureTouch}>
          <ConfirmDialog
            key={dialog.id}
            isVisible={dialog.isVisible}
            title={dialog.title}
            message={dialog.message}
            actions={[
              ...dialog.actions,
              {
                label: t('common.cancel'),
                role: 'cancel',
                onPress: dialog.onCancel,
              },
            ]}
            onDismiss={dialog.onCancel}
          />
        </View>
      )}
    </PromptContext>
  );
}
