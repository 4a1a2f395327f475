import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices } from '@/components/Choices';
import { GroupTitle } from '@/components/Panel';
import { LEAD_CHOICES } from '../model/reminder';

interface LeadChoicesProps {
  label: string;
  chosen: number;
  onChoose: (leadMin: number) => void;
}

export function LeadChoices(choice: LeadChoicesProps): ReactElement {
  const { t } = useTranslation('reminders');
  const options = LEAD_CHOICES.map((count) => ({ value: count, label: t('minutes', { count }) }));
  return (
    <>
      <GroupTitle>{choice.label}</GroupTitle>
      <Choices {...choice} options={options} />
    </>
  );
}
