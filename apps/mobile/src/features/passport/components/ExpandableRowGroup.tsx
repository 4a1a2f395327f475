import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';

const INITIAL_ROWS = 5;
const ROWS_PER_PAGE = 25;

interface ExpandableRowGroupProps<Item> {
  title: string;
  items: readonly Item[];
  row: (item: Item) => ReactElement;
  /** The label of the button that shows further rows. */
  more: string;
}

/** The first few of many rows. */
export function ExpandableRowGroup<Item>({
  title,
  items,
  row,
  more,
}: ExpandableRowGroupProps<Item>): ReactElement {
  const [shown, setShown] = useState(INITIAL_ROWS);
  return (
    <RowGroup title={title}>
      {items.slice(0, shown).map(row)}
      {items.length > shown && (
        <Button kind="plain" label={more} onPress={() => setShown(shown + ROWS_PER_PAGE)} />
      )}
    </RowGroup>
  );
}
