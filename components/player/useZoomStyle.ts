import type {ViewStyle} from 'react-native';
import {useAnimatedStyle} from 'react-native-reanimated';
import type {Viewport} from './useViewport';

/** Returns the transform that takes a view laid out at `fittedBox` to `frameBox`. */
export function useZoomStyle({
  fittedBox,
  frameBox,
}: Viewport): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  return useAnimatedStyle<ViewStyle>(() => {
    const {left, top, width, height} = frameBox.get();
    return {
      transform: [
        {translateX: left - fittedBox.left + (width - fittedBox.width) / 2},
        {translateY: top - fittedBox.top + (height - fittedBox.height) / 2},
        {scale: width / fittedBox.width},
      ],
    };
  });
}
