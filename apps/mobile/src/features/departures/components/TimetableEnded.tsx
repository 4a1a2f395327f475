import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { formatDate } from '@/lib/times';

/** An empty list past the timetable's last day says nothing about the trains themselves. */
export function TimetableEnded({ lastDay }: { lastDay: string }): ReactElement {
  const { t } = useTranslation('departures');
  const text = t('board.endedText', { date: formatDate(lastDay, 'long') });
  return <EmptyState icon="calendar" tone="warning" title={t('board.ended')} text={text} />;
}
