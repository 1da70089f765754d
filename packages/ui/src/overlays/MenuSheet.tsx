import type { LucideIcon } from 'lucide-react-native';
import { List, ListRow } from '../layout/List';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetPanel';

export type MenuItem = {
  title: string;
  caption?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
};

type MenuSheetProps = Omit<SheetProps, 'children'> & { items: MenuItem[] };

/** A sheet of actions that closes when one is chosen. */
export function MenuSheet({ items, ...props }: MenuSheetProps) {
  return (
    <Sheet {...props}>
      <List>
        {items.map(({ onPress, ...item }) => (
          <ListRow
            key={item.title}
            {...item}
            trailing={null}
            onPress={() => {
              props.onClose();
              onPress();
            }}
          />
        ))}
      </List>
    </Sheet>
  );
}
