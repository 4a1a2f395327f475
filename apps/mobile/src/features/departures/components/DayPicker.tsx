import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { space } from '@/theme/scales';
import { formatDate } from '@/lib/times';
import { dateAfter } from '../model/timetable';

const MAX_DAYS = 90;
/** These fill the strip, so the others can wait until the trains are drawn. */
const FIRST_DAYS = 8;

interface DayPickerProps {
  today: string;
  /** The last day that the timetable covers. */
  last: string;
  selected: string;
  onSelect: (date: string) => void;
}

export function DayPicker({ today, last, ...choice }: DayPickerProps): ReactElement {
  const { t } = useTranslation('departures');
  const names = [t('day.today'), t('day.tomorrow')];
  const options = Array.from({ length: useDeferredValue(MAX_DAYS, FIRST_DAYS) }, (_, ahead) => {
    const value = dateAfter(today, ahead);
    return { value, label: names[ahead] ?? formatDate(value) };
  }).filter(({ value }) => value === today || value <= last);
  return (
    <ScrollView
      horizontal
      testID="strip"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.days}
    >
      <ChipGroup label={t('timetable.days')} options={options} {...choice} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  days: { paddingHorizontal: space.xl, paddingBottom: space.sm },
});
