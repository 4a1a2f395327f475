import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useThemeColors } from '@/theme/colors';
import { radii, space } from '@/theme/scales';
import { Text } from './Text';

interface CardProps extends ViewProps {
  /** No padding, for rows that reach the edges. */
  flush?: boolean;
}

/** The rounded card that most content sits on. */
export function Card({ flush, style, ...rest }: CardProps): ReactElement {
  const { card, shadow } = useThemeColors();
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

export function Divider(): ReactElement {
  return <View style={[styles.hairline, { backgroundColor: useThemeColors().hairline }]} />;
}

export function GroupTitle({ children }: { children: string }): ReactElement {
  return (
    <Text preset="captionStrong" secondary role="heading" aria-level={2} style={styles.title}>
      {children}
    </Text>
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
      <Card flush>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as ReactElement).key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radii.card },
  padded: { padding: space.xl, gap: space.md },
  hairline: { height: 1, marginHorizontal: space.lg },
  group: { gap: space.sm },
  title: { paddingHorizontal: space.xs },
});
