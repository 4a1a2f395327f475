import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useRoles, type Tone } from '@/theme/roles';
import { space } from '@/theme/scales';
import { GlyphTile, type GlyphName } from './Glyph';
import { Words } from './Words';

interface VacancyProps {
  icon: GlyphName;
  title: string;
  text?: string;
  tone?: Tone;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands where content is empty or failed to load. */
export function Vacancy({ icon, title, text, tone, children }: VacancyProps): ReactElement {
  return (
    <View style={styles.vacancy}>
      <GlyphTile name={icon} tone={tone} size={64} />
      <Words preset="heading" role="heading" aria-level={2} centered>
        {title}
      </Words>
      {text && (
        <Words soft centered>
          {text}
        </Words>
      )}
      {children}
    </View>
  );
}

/** Stands where content is on its way. */
export function Waiting({ label }: { label: string }): ReactElement {
  return (
    <View role="status" style={styles.vacancy}>
      <ActivityIndicator aria-hidden size="large" color={useRoles().accent} />
      <Words soft centered>
        {label}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  vacancy: {
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xxxl,
    paddingHorizontal: space.lg,
  },
});
