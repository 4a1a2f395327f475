import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { useThemeColors } from '@/theme/colors';
import { radii, space } from '@/theme/scales';
import { useBottomPadding } from './Page';
import { GroupTitle, Divider } from './Card';

type Entry<Item> = { title: string } | { item: Item; first: boolean; last: boolean };

interface CardListProps<Item> extends Pick<
  FlatListProps<unknown>,
  'ListHeaderComponent' | 'ListEmptyComponent'
> {
  groups: { title: string; items: Item[] }[];
  keyOf: (item: Item) => string;
  children: (item: Item) => ReactElement;
}

/** Looks like a run of `RowGroup`s, but draws only the rows near the screen. For a `fixed` page. */
export function CardList<Item>({
  groups,
  keyOf,
  children,
  ...list
}: CardListProps<Item>): ReactElement {
  const { card } = useThemeColors();
  const entries = groups.flatMap(({ title, items }): Entry<Item>[] =>
    items.flatMap((item, index) => {
      const row = { item, first: index === 0, last: index === items.length - 1 };
      return row.first ? [{ title }, row] : [row];
    }),
  );
  return (
    <FlatList
      {...list}
      data={entries}
      initialNumToRender={12}
      keyExtractor={(entry) => ('title' in entry ? `title ${entry.title}` : keyOf(entry.item))}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: useBottomPadding() }]}
      renderItem={({ item: entry }) =>
        'title' in entry ? (
          <View style={styles.title}>
            <GroupTitle>{entry.title}</GroupTitle>
          </View>
        ) : (
          <View
            style={[
              { backgroundColor: card },
              entry.first && styles.first,
              entry.last && styles.last,
            ]}
          >
            {!entry.first && <Divider />}
            {children(entry.item)}
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.xl },
  title: { paddingTop: space.lg, paddingBottom: space.sm },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
