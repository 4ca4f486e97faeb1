import {useRef, type ReactElement, type ReactNode} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {MAX_COLUMN_WIDTH} from '../../../stylesheets';
import {useIsRecording} from '../data/useProgress';
import {STOP_CONTROL_CLEARANCE} from '../overlays/FloatingArea';
import {
  FocusedFieldContext,
  useFocusedFieldScroll,
} from './useFocusedFieldScroll';

type ScrollColumnProps = {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
};

/** The `contentContainerStyle` of a list: a centred column that ends clear of the stop control. */
export function useColumnStyle(): StyleProp<ViewStyle> {
  return useIsRecording() ? recordingColumnStyle : styles.column;
}

/** A centred, scrolling column that keeps the focused `TextField` above the keyboard. */
export function ScrollColumn({
  children,
  contentStyle,
}: ScrollColumnProps): ReactElement {
  const columnStyle = useColumnStyle();
  const viewportRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const {tracker, revealField, handleScroll} = useFocusedFieldScroll(
    viewportRef,
    scrollViewRef,
  );
  return (
    <View ref={viewportRef} onLayout={revealField} style={styles.viewport}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onContentSizeChange={revealField}
        contentContainerStyle={[columnStyle, contentStyle]}>
        <FocusedFieldContext value={tracker}>{children}</FocusedFieldContext>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1},
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    paddingBottom: 16,
  },
  stopControlClearance: {paddingBottom: STOP_CONTROL_CLEARANCE + 16},
});

const recordingColumnStyle = [styles.column, styles.stopControlClearance];
