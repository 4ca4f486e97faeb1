import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {ListRow, type ListRowProps} from './ListRow';

type SwitchRowProps = Pick<
  ListRowProps,
  | 'title'
  | 'subtitle'
  | 'subtitleColor'
  | 'leading'
  | 'hasDivider'
  | 'isDisabled'
> & {
  isOn: boolean;
  onChange(isOn: boolean): void;
};

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={isOn} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({indicator: {pointerEvents: 'none'}});
