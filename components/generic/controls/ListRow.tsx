import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {
  createThemedStyles,
  DISABLED_OPACITY,
  PAGE_PADDING,
  type ColorName,
} from '../../../stylesheets';
import {AppText} from '../content/AppText';
import {Icon} from '../content/Icon';
import {useIsLargeText} from '../hooks/useLayout';

export type ListRowProps = AccessibilityProps & {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** The current setting, at the end of the row. */
  value?: string;
  leading?: ReactNode;
  /** Non-interactive content at the end, such as a badge. */
  trailing?: ReactNode;
  /** Buttons at the end. They lie outside the pressable area, so that screen readers reach them. */
  actions?: ReactNode;
  /** Content below the subtitle. */
  children?: ReactNode;
  hasChevron?: boolean;
  hasDivider?: boolean;
  isCompact?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
};

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'secondaryText',
  value,
  leading,
  trailing,
  actions,
  children,
  hasChevron,
  hasDivider = true,
  isCompact,
  isSelected,
  isDisabled,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const mainStyle = isLargeText ? styles.fullWidthMain : styles.main;
  const valueText = value !== undefined && (
    <AppText variant="bodySmall" color="secondaryText">
      {value}
    </AppText>
  );
  const content = (
    <View
      style={[
        styles.content,
        isCompact && styles.compactContent,
        Boolean(actions) && styles.contentBeforeActions,
        isDisabled && styles.disabled,
      ]}>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyMedium" color={titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
        {isLargeText && valueText}
        {children}
      </View>
      {!isLargeText && valueText}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} />}
    </View>
  );

  return (
    <View
      style={[
        styles.row,
        hasDivider && styles.divider,
        isSelected && styles.selected,
      ]}>
      {onPress ? (
        <TouchableRipple
          role="button"
          {...accessibilityProps}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={mainStyle}>
          {content}
        </TouchableRipple>
      ) : (
        <View accessible {...accessibilityProps} style={mainStyle}>
          {content}
        </View>
      )}
      {actions ? (
        <View style={[styles.actions, isLargeText && styles.stackedActions]}>
          {actions}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', flexWrap: 'wrap'},
  divider: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  selected: {backgroundColor: colors.primaryContainer},
  main: {flex: 1},
  fullWidthMain: {width: '100%'},
  content: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: PAGE_PADDING,
    paddingRight: PAGE_PADDING,
    paddingVertical: 10,
  },
  compactContent: {minHeight: 50, paddingVertical: 5},
  contentBeforeActions: {paddingRight: 4},
  disabled: {opacity: DISABLED_OPACITY},
  text: {flex: 1},
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingRight: 4,
    paddingVertical: 4,
  },
  stackedActions: {width: '100%', flexWrap: 'wrap', justifyContent: 'flex-end'},
}));
