import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '../content/Icon';
import {ListRow} from '../controls/ListRow';
import type {Option} from '../controls/SegmentedControl';
import {Sheet} from './Sheet';

type OptionSheetProps<Value> = {
  isOpen: boolean;
  onClose(): void;
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
};

/** Chooses one of `options`, and closes. */
export function OptionSheet<Value extends string>({
  isOpen,
  onClose,
  title,
  options,
  value,
  onChange,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option, index) => {
          const isSelected = option.value === value;
          return (
            <ListRow
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              title={option.label}
              titleColor={isSelected ? 'primary' : 'text'}
              trailing={isSelected && <Icon icon={Check} color="primary" />}
              hasDivider={index < options.length - 1}
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
