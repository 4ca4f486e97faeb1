import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useColors, type ColorName} from '../../../stylesheets';

type IconProps = {icon: LucideIcon; color?: ColorName; size?: number};

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  color = 'secondaryText',
  size = 20,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
