import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Panel';

const FIRST = 5;
const FURTHER = 25;

interface LongGroupProps<Item> {
  title: string;
  items: readonly Item[];
  row: (item: Item) => ReactElement;
  /** The label of the button that shows further rows. */
  more: string;
}

/** The first few of many rows. */
export function LongGroup<Item>({ title, items, row, more }: LongGroupProps<Item>): ReactElement {
  const [shown, setShown] = useState(FIRST);
  return (
    <RowGroup title={title}>
      {items.slice(0, shown).map(row)}
      {items.length > shown && (
        <Button kind="plain" label={more} onPress={() => setShown(shown + FURTHER)} />
      )}
    </RowGroup>
  );
}
