import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {Rect} from '../../models';
import {toStageBox} from './geometry/letterbox';
import type {Viewport} from './useViewport';

type StageRectProps = {viewport: Viewport; rect: Rect; children: ReactNode};

/** Places `children` over `rect` of the video. It is laid out, not scaled, so lines stay sharp at any zoom. */
export function StageRect({
  viewport: {frameBox},
  rect,
  children,
}: StageRectProps): ReactElement {
  const boxStyle = useAnimatedStyle(() => toStageBox(rect, frameBox.get()));
  return (
    <Animated.View style={[styles.box, boxStyle]}>{children}</Animated.View>
  );
}

const styles = StyleSheet.create({
  box: {position: 'absolute', pointerEvents: 'none'},
});
