import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {create} from 'zustand';
import {useDoubleTapCapture} from '../hooks/useDoubleTapCapture';

/** The height that the floating stop control occupies above the content's bottom edge. */
export const STOP_CONTROL_CLEARANCE = 68;

const useContentBottom = create<number | undefined>(() => undefined);

/** Records the window coordinate at which the focused screen's content ends. */
export function setContentBottom(y: number): void {
  useContentBottom.setState(y);
}

/** Places `children` above the focused screen's tab bar, action bar or keyboard. */
export function FloatingArea({children}: {children: ReactNode}): ReactElement {
  const height = useContentBottom() ?? '100%';
  const shouldCaptureTouch = useDoubleTapCapture();
  return (
    <View
      onStartShouldSetResponderCapture={shouldCaptureTouch}
      style={[styles.area, {height}]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
