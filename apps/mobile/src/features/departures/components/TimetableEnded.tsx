import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Vacancy } from '@/components/Vacancy';
import { dateText } from '../model/times';

/** An empty list past the timetable's last day says nothing about the trains themselves. */
export function TimetableEnded({ lastDay }: { lastDay: string }): ReactElement {
  const { t } = useTranslation('departures');
  const text = t('board.endedText', { date: dateText(lastDay, 'd MMMM y') });
  return <Vacancy icon="calendar" tone="warning" title={t('board.ended')} text={text} />;
}
