import type {ReactElement, ReactNode} from 'react';
import {
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {
  createThemedStyles,
  DISABLED_OPACITY,
  radii,
} from '../../../stylesheets';

type CardProps = AccessibilityProps & {
  children: ReactNode;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
  /** Positions and sizes the card. */
  style?: StyleProp<ViewStyle>;
  /** Lays out the children. The default padding is 12. */
  contentStyle?: StyleProp<ViewStyle>;
};

/** An outlined box. With `role` set to `checkbox` or `radio`, `isSelected` is its checked state. */
export function Card({
  children,
  isSelected = false,
  isDisabled,
  onPress,
  style,
  contentStyle,
  ...accessibilityProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    isSelected && styles.selectedCard,
    isDisabled && styles.disabled,
    style,
  ];
  // The inner border thickens the selected outline without moving the children.
  const content = (
    <View
      style={[
        styles.content,
        isSelected && styles.selectedContent,
        contentStyle,
      ]}>
      {children}
    </View>
  );
  if (!onPress) {
    return (
      <View {...accessibilityProps} style={cardStyle}>
        {content}
      </View>
    );
  }
  const {role = 'button'} = accessibilityProps;
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-checked={
        role === 'checkbox' || role === 'radio' ? isSelected : undefined
      }
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={cardStyle}>
      {content}
    </TouchableRipple>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  selectedCard: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  disabled: {opacity: DISABLED_OPACITY},
  content: {
    flexGrow: 1,
    padding: 12,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.card - 1,
  },
  selectedContent: {borderColor: colors.primary},
}));
