import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Tone} from '../../../stylesheets';
import {AppText} from './AppText';
import {IconTile} from './IconTile';

export type EmptyStateProps = {
  title: string;
  message: string;
  icon?: LucideIcon;
  tone?: Tone;
  illustration?: ReactNode;
  /** Inside a list or another scroll view. Otherwise the state fills its parent and scrolls. */
  isInline?: boolean;
  /** The buttons that lead on. */
  children?: ReactNode;
};

export function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration,
  isInline,
  children,
}: EmptyStateProps): ReactElement {
  const content = (
    <View style={styles.content}>
      {illustration}
      {icon && <IconTile icon={icon} tone={tone} shape="circle" size={64} />}
      <View style={styles.text}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
  return isInline ? (
    content
  ) : (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.centered}>
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centered: {flexGrow: 1, justifyContent: 'center'},
  content: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    gap: 20,
    paddingHorizontal: 24,
    paddingVertical: 32,
  },
  text: {alignSelf: 'stretch', gap: 8},
  actions: {minWidth: 200, maxWidth: '100%', gap: 12},
});
