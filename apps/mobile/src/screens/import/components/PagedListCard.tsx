import { Button, ListCard } from '@trisplit/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 25;

type PagedListCardProps<Item> = { items: Item[]; renderItem: (item: Item) => ReactElement };

/** A list that mounts its first rows, and a further page on each press of its last row. */
export function PagedListCard<Item>({ items, renderItem }: PagedListCardProps<Item>) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextPageRowCount = Math.min(items.length - rowCount, PAGE_ROW_COUNT);
  return (
    <ListCard>
      {items.slice(0, rowCount).map(renderItem)}
      {nextPageRowCount > 0 && (
        <Button
          variant="ghost"
          size="medium"
          icon={ChevronDown}
          label={t('csv.showMore', { count: nextPageRowCount })}
          onPress={() => setRowCount(rowCount + nextPageRowCount)}
        />
      )}
    </ListCard>
  );
}
