import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ActivityIndicator, TouchableRipple} from 'react-native-paper';
import {
  DISABLED_OPACITY,
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
} from '../../../stylesheets';
import {AppText} from '../content/AppText';
import {Icon} from '../content/Icon';

type ToolbarButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  isDisabled?: boolean;
  isLoading?: boolean;
};

const ICON_SIZE = 22;

/** An icon above its label, for an `ActionBar` with `isToolbar`. */
export function ToolbarButton({
  icon,
  label,
  onPress,
  isDisabled,
  isLoading,
}: ToolbarButtonProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  // A word must not break. It keeps its width, or scales down when text is enlarged.
  const isOneWord = !label.includes(' ');
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isOneWord && fontScale <= 1 && styles.fixedWidth,
        isDisabled && styles.disabled,
      ]}>
      <View style={styles.content}>
        {isLoading ? (
          <ActivityIndicator aria-hidden size={ICON_SIZE} />
        ) : (
          <Icon icon={icon} color="primary" size={ICON_SIZE} />
        )}
        <AppText
          variant="badge"
          color="primary"
          isCentered
          numberOfLines={isOneWord ? 1 : 2}
          adjustsFontSizeToFit={fontScale > 1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    borderRadius: radii.control,
  },
  fixedWidth: {flexShrink: 0},
  disabled: {opacity: DISABLED_OPACITY},
  content: {
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingVertical: 8,
  },
});
