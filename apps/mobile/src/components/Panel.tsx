import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useRoles } from '@/theme/roles';
import { corner, space } from '@/theme/scales';
import { Words } from './Words';

interface PanelProps extends ViewProps {
  /** No padding, for rows that reach the edges. */
  flush?: boolean;
}

/** The rounded card that most content sits on. */
export function Panel({ flush, style, ...rest }: PanelProps): ReactElement {
  const { card, shadow } = useRoles();
  return (
    <View
      {...rest}
      style={[
        styles.panel,
        !flush && styles.padded,
        { backgroundColor: card, boxShadow: shadow },
        style,
      ]}
    />
  );
}

export function Hairline(): ReactElement {
  return <View style={[styles.hairline, { backgroundColor: useRoles().hairline }]} />;
}

export function GroupTitle({ children }: { children: string }): ReactElement {
  return (
    <Words preset="captionStrong" soft role="heading" aria-level={2} style={styles.title}>
      {children}
    </Words>
  );
}

/** Rows in one card, parted by hairlines, under an optional title. */
export function RowGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.group}>
      {title && <GroupTitle>{title}</GroupTitle>}
      <Panel flush>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as ReactElement).key}>
            {index > 0 && <Hairline />}
            {row}
          </Fragment>
        ))}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: corner.card },
  padded: { padding: space.xl, gap: space.md },
  hairline: { height: 1, marginHorizontal: space.lg },
  group: { gap: space.sm },
  title: { paddingHorizontal: space.xs },
});
