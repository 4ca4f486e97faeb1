import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {IconTile} from '../content/IconTile';
import {ListRow} from '../controls/ListRow';
import {Sheet} from './Sheet';

export type MenuItem = {
  icon: LucideIcon;
  label: string;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress(): void;
};

type MenuSheetProps = {
  isOpen: boolean;
  onClose(): void;
  title?: string;
  items: MenuItem[];
};

/** Runs one of `items`, and closes. */
export function MenuSheet({
  isOpen,
  onClose,
  title,
  items,
}: MenuSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      {items.map(
        ({icon, label, description, isDestructive, isDisabled, onPress}) => (
          <ListRow
            key={label}
            title={label}
            titleColor={isDestructive ? 'error' : 'text'}
            subtitle={description}
            leading={
              <IconTile
                icon={icon}
                tone={isDestructive ? 'error' : 'primary'}
              />
            }
            hasDivider={false}
            isDisabled={isDisabled}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ),
      )}
    </Sheet>
  );
}
