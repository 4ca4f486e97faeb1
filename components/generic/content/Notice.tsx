import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {
  PAGE_PADDING,
  radii,
  tonePalettes,
  useColors,
  type Tone,
} from '../../../stylesheets';
import {AppText} from './AppText';
import {Icon} from './Icon';

const ICONS_BY_TONE: Record<Tone, LucideIcon> = {
  primary: Info,
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

type NoticeProps = {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  message?: string;
  /** Further content below the message. */
  children?: ReactNode;
  /** Small buttons, aligned to the end. */
  actions?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** A tinted card that reports a state and offers its actions. */
export function Notice({
  tone = 'primary',
  icon,
  title,
  message,
  children,
  actions,
  style,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const {foreground, background} = tonePalettes[tone];
  return (
    <View
      aria-live="polite"
      // A flattened view has no native children, so their changes would not be announced.
      collapsable={false}
      style={[styles.card, {backgroundColor: colors[background]}, style]}>
      <View style={styles.cardBody}>
        <Icon icon={icon ?? ICONS_BY_TONE[tone]} color={foreground} />
        <View style={styles.text}>
          {title !== undefined && <AppText variant="label">{title}</AppText>}
          {message !== undefined && (
            <AppText variant="caption" color={title ? 'secondaryText' : 'text'}>
              {message}
            </AppText>
          )}
          {children}
        </View>
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

type NoticeStripProps = {message: string; tone?: Tone; icon?: LucideIcon};

/** A full-width line below the header. */
export function NoticeStrip({
  message,
  tone = 'warning',
  icon,
}: NoticeStripProps): ReactElement {
  const colors = useColors();
  const {foreground, background} = tonePalettes[tone];
  return (
    <View style={[styles.strip, {backgroundColor: colors[background]}]}>
      <Icon icon={icon ?? ICONS_BY_TONE[tone]} color={foreground} size={16} />
      <AppText variant="caption" color={foreground} style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {padding: 12, gap: 8, borderRadius: radii.card},
  cardBody: {flexDirection: 'row', gap: 12},
  text: {flex: 1, gap: 2},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
  },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: 8,
  },
});
