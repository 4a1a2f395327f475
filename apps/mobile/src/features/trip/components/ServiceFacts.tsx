import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StationIndex } from '@/api/stations';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { serviceFacts } from '../model/serviceFacts';
import type { TripDetail } from '../model/tripDetail';

interface ServiceFactsProps {
  detail: TripDetail;
  stationIndex: StationIndex;
}

export function ServiceFacts({ detail, stationIndex }: ServiceFactsProps): ReactElement | null {
  const { t } = useTranslation('trip');
  const facts = serviceFacts(detail, stationIndex);
  if (facts.length === 0) return null;
  return (
    <RowGroup title={t('about.title')}>
      {facts.map((fact, index) => (
        <Row key={index} tone="neutral" {...fact} />
      ))}
    </RowGroup>
  );
}
