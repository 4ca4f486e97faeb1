import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {ActivityIndicator, TouchableRipple} from 'react-native-paper';
import {
  buttonPalettes,
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  radii,
  useColors,
  type ButtonVariant,
} from '../../../stylesheets';
import {AppText} from '../content/AppText';
import {Icon} from '../content/Icon';

export type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isSmall?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Takes the free width of its row. */
  isExpanded?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

/** Built on Paper's ripple, because Paper's `Button` truncates a long or enlarged label to one line. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isSmall,
  isDisabled,
  isLoading,
  isExpanded,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const {foreground, background} = buttonPalettes[variant];
  const iconSize = isSmall ? 16 : 20;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSmall && styles.smallButton,
        isExpanded && styles.expanded,
        isDisabled && styles.disabled,
        background && [
          styles.filledButton,
          {backgroundColor: colors[background]},
        ],
        style,
      ]}>
      <View style={styles.content}>
        {isLoading && (
          <ActivityIndicator
            aria-hidden
            size={iconSize}
            color={colors[foreground]}
          />
        )}
        {!isLoading && icon && (
          <Icon icon={icon} color={foreground} size={iconSize} />
        )}
        <AppText
          variant={isSmall ? 'label' : 'bodyStrong'}
          color={foreground}
          isCentered
          style={styles.label}>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.control,
  },
  smallButton: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 12},
  filledButton: {minWidth: 80},
  expanded: {flexGrow: 1},
  disabled: {opacity: DISABLED_OPACITY},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: {flexShrink: 1},
});
