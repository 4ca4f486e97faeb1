import {clamp} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {ProgressBar as PaperProgressBar} from 'react-native-paper';

type ProgressBarProps = {
  /** 0–1. Undefined shows indeterminate progress. */
  fraction: number | undefined;
  label: string;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({
  fraction,
  label,
  style,
}: ProgressBarProps): ReactElement {
  return (
    <View style={[styles.track, style]}>
      <PaperProgressBar
        aria-label={label}
        indeterminate={fraction === undefined}
        progress={clamp(fraction ?? 0, 0, 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 4, borderRadius: 2, overflow: 'hidden'},
});
