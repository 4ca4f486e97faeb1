import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useColors, type ColorName} from '../../stylesheets';

type RecordingIndicatorProps = {size: number; color: ColorName};

const PULSE_DURATION_MS = 900;
const MIN_HALO_SCALE = 0.7;

/** A dot with a pulsing halo. Reanimated holds the halo still under Reduce Motion. */
export function RecordingIndicator({
  size,
  color,
}: RecordingIndicatorProps): ReactElement {
  const circleStyle = {
    borderRadius: size / 2,
    backgroundColor: useColors()[color],
  };
  const haloScale = useSharedValue(MIN_HALO_SCALE);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{scale: haloScale.value}],
  }));

  useEffect(() => {
    haloScale.value = withRepeat(
      withTiming(1, {duration: PULSE_DURATION_MS}),
      -1,
      true,
    );
    return () => cancelAnimation(haloScale);
  }, [haloScale]);

  return (
    <View aria-hidden style={{width: size, height: size}}>
      <Animated.View
        style={[StyleSheet.absoluteFill, circleStyle, styles.halo, pulseStyle]}
      />
      <View style={[StyleSheet.absoluteFill, circleStyle, styles.dot]} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {opacity: 0.2},
  dot: {transform: [{scale: 0.5}]},
});
