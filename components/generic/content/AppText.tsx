import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, type TextProps} from 'react-native';
import {Text} from 'react-native-paper';
import {
  MAX_FONT_SCALE,
  typography,
  useColors,
  type ColorName,
  type TextVariant,
} from '../../../stylesheets';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives every digit the same width, for times and counters. */
  isTabular?: boolean;
  isCentered?: boolean;
  children?: ReactNode;
};

export function AppText({
  variant = 'body',
  color = 'text',
  isTabular,
  isCentered,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        {color: colors[color]},
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  tabular: {fontVariant: ['tabular-nums']},
  centered: {textAlign: 'center'},
});
