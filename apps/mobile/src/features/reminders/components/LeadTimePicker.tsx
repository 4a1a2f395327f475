import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { GroupTitle } from '@/components/ui/Card';
import { LEAD_TIMES_MIN } from '../model/reminder';

interface LeadTimePickerProps {
  label: string;
  selected: number;
  onSelect: (leadMin: number) => void;
}

export function LeadTimePicker(props: LeadTimePickerProps): ReactElement {
  const { t } = useTranslation('reminders');
  const options = LEAD_TIMES_MIN.map((count) => ({ value: count, label: t('minutes', { count }) }));
  return (
    <>
      <GroupTitle>{props.label}</GroupTitle>
      <ChipGroup {...props} options={options} />
    </>
  );
}
