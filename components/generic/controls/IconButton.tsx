import type {LucideIcon} from 'lucide-react-native';
import {useCallback, type ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {IconButton as PaperIconButton} from 'react-native-paper';
import {
  createThemedStyles,
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  useColors,
  type ColorName,
} from '../../../stylesheets';
import {Icon} from '../content/Icon';

export type IconButtonProps = {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: 'plain' | 'outlined' | 'filled';
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'filled' ? 'onPrimary' : 'secondaryText',
  iconSize = 22,
  isDisabled,
  isLoading,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const renderIcon = useCallback(
    () => <Icon icon={icon} color={color} size={iconSize} />,
    [icon, color, iconSize],
  );
  return (
    <PaperIconButton
      accessibilityLabel={label}
      icon={renderIcon}
      iconColor={colors[color]}
      size={iconSize}
      hitSlop={0}
      disabled={isDisabled || isLoading}
      loading={isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, margin: 0},
  plain: {borderRadius: MIN_TOUCH_SIZE / 2},
  outlined: {borderRadius: 8, borderWidth: 1, borderColor: colors.outline},
  filled: {borderRadius: 8, backgroundColor: colors.primary},
  disabled: {opacity: DISABLED_OPACITY},
}));
