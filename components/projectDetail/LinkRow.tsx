import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconTile, ListRow} from '../generic';
import {usePanelLayout} from '../player';

type LinkRowProps = {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  badge?: ReactNode;
  /** Without it, the row is informational. */
  onPress?(): void;
};

export function LinkRow({
  icon,
  title,
  subtitle,
  badge,
  onPress,
}: LinkRowProps): ReactElement {
  const {isNarrow} = usePanelLayout();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} tone={onPress ? 'primary' : 'neutral'} />}
      trailing={!isNarrow && badge}
      hasChevron={Boolean(onPress)}
      onPress={onPress}>
      {isNarrow && badge && <View style={styles.stackedBadge}>{badge}</View>}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  stackedBadge: {alignItems: 'flex-start', paddingTop: 4},
});
