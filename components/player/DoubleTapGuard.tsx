import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {DOUBLE_TAP_INTERVAL_MS} from '../generic';

type DoubleTapGuardProps = {
  mode: string | undefined;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Is inert just after `mode` changes, so that a double tap cannot press the button that replaces its target. */
export function DoubleTapGuard({
  mode,
  style,
  children,
}: DoubleTapGuardProps): ReactElement {
  const [settledMode, setSettledMode] = useState(mode);
  const isInert = mode !== settledMode;
  useEffect(() => {
    const timeout = setTimeout(
      () => setSettledMode(mode),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timeout);
  }, [mode]);

  return (
    <View
      aria-hidden={isInert}
      collapsable={false}
      style={[style, isInert && styles.inert]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({inert: {pointerEvents: 'box-only'}});
