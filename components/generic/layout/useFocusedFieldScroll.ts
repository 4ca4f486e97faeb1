import {
  createContext,
  useCallback,
  useMemo,
  useRef,
  type RefObject,
} from 'react';
import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
  View,
} from 'react-native';

export type FocusedFieldTracker = {
  trackField(field: View | null): void;
  releaseField(field: View | null): void;
};

type FocusedFieldScroll = {
  tracker: FocusedFieldTracker;
  /** Call when the viewport or the content changes size. */
  revealField(): void;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
};

export const FocusedFieldContext = createContext<
  FocusedFieldTracker | undefined
>(undefined);

/** The gap that stays between a revealed field and the viewport's bottom edge. */
const FIELD_MARGIN = 12;

/** Keeps the focused field, with its error text, inside a viewport that the keyboard shrinks. */
export function useFocusedFieldScroll(
  viewportRef: RefObject<View | null>,
  scrollViewRef: RefObject<ScrollView | null>,
): FocusedFieldScroll {
  const fieldRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  const revealField = useCallback(() => {
    fieldRef.current?.measureInWindow(
      (_fieldX, fieldY, _fieldWidth, fieldHeight) => {
        viewportRef.current?.measureInWindow((_x, y, _width, height) => {
          const overflow = fieldY + fieldHeight + FIELD_MARGIN - (y + height);
          if (overflow > 0) {
            scrollViewRef.current?.scrollTo({
              y: scrollOffsetRef.current + overflow,
            });
          }
        });
      },
    );
  }, [viewportRef, scrollViewRef]);

  const tracker = useMemo<FocusedFieldTracker>(
    () => ({
      trackField(field) {
        fieldRef.current = field;
        revealField();
      },
      releaseField(field) {
        if (fieldRef.current === field) {
          fieldRef.current = null;
        }
      },
    }),
    [revealField],
  );

  return {
    tracker,
    revealField,
    handleScroll(event) {
      scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    },
  };
}
