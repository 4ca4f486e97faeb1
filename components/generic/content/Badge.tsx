import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  MAX_BAR_FONT_SCALE,
  tonePalettes,
  useColors,
  type Tone,
} from '../../../stylesheets';
import {AppText} from './AppText';
import {Icon} from './Icon';

type BadgeProps = {label: string; tone?: Tone; icon?: LucideIcon};

export function Badge({
  label,
  tone = 'primary',
  icon,
}: BadgeProps): ReactElement {
  const colors = useColors();
  const {foreground, background} = tonePalettes[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}]}>
      {icon && <Icon icon={icon} color={foreground} size={13} />}
      <AppText
        variant="badge"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: 16,
  },
});
