import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useRegionalFormats } from '@/lib/region';
import { formatTime } from '@/lib/times';
import { useThemeColors } from '@/theme/colors';
import { Button } from './Button';

export interface TimeFieldProps {
  label: string;
  /** `hh:mm` on the 24-hour clock, in no particular zone. */
  value: string;
  onChange: (value: string) => void;
}

/** The system's own time picker. */
export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  const { accent } = useThemeColors();
  const is24Hour = useRegionalFormats((region) => region.uses24HourClock);
  // The picker wants a date. On this one, no zone's clocks changed.
  const wallTime = `2001-01-10T${value}`;
  const picker = {
    mode: 'time',
    value: new Date(wallTime),
    onValueChange: (_event: unknown, date: Date) => onChange(lightFormat(date, 'HH:mm')),
  } as const;
  if (Platform.OS === 'ios')
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accentColor={accent}
        accessibilityLabel={label}
      />
    );
  const text = formatTime(wallTime);
  return (
    <Button
      compact
      kind="tinted"
      label={text}
      aria-label={`${label}: ${text}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour })}
    />
  );
}
