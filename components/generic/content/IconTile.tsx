import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {tonePalettes, useColors, type Tone} from '../../../stylesheets';
import {Icon} from './Icon';

type IconTileProps = {
  icon: LucideIcon;
  tone?: Tone;
  shape?: 'square' | 'circle';
  size?: number;
  /** Replaces the icon with a spinner. */
  isLoading?: boolean;
};

const ICON_SIZE_RATIO = 0.55;

export function IconTile({
  icon,
  tone = 'primary',
  shape = 'square',
  size = 36,
  isLoading,
}: IconTileProps): ReactElement {
  const colors = useColors();
  const {foreground, background} = tonePalettes[tone];
  const iconSize = Math.round(size * ICON_SIZE_RATIO);
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size / (shape === 'circle' ? 2 : 4.5),
          backgroundColor: colors[background],
        },
      ]}>
      {isLoading ? (
        <ActivityIndicator size={iconSize} color={colors[foreground]} />
      ) : (
        <Icon icon={icon} color={foreground} size={iconSize} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
