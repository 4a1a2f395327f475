import type { TripReply, TripStop } from '@rail/shared/calls/trips';
import { clockText } from '@rail/shared/rules/wall-clock';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/Panel';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Words } from '@/components/Words';
import { ownFirst } from '@/features/departures/model/commute';
import { failureText } from '@/services/failure';
import type { Railway } from '@/services/railway';
import { startRide } from '../passportBook';

interface RideSheetProps {
  trip: TripReply;
  railway: Railway;
  /** The rider's stops, where they are known. */
  boardingSeq: number | undefined;
  alightingSeq: number | undefined;
  onClose: () => void;
}

/** Asks for the two ends of a ride, and starts to track it. */
export function RideSheet({
  trip,
  railway,
  boardingSeq,
  alightingSeq,
  onClose,
}: RideSheetProps): ReactElement {
  const { t } = useTranslation('passport');
  const [fromSeq, setFromSeq] = useState(boardingSeq);
  const served = trip.stops.filter((stop) => !stop.skipped && stop.status !== 'Cancelled');
  const after = ({ seq }: TripStop): TripStop[] =>
    served.filter((stop) => stop.seq > seq && !stop.passed && stop.setDown);
  const starts = served.filter((stop) => stop.pickUp && after(stop).length > 0);
  const from = starts.find(({ seq }) => seq === fromSeq);
  const { mutate, error } = useMutation({
    mutationFn: (to: TripStop) => startRide(trip, from!, to),
    onSuccess: onClose,
  });

  return (
    <Sheet title={t('track.action')} onClose={onClose}>
      <Words preset="caption" soft>
        {t(starts.length > 0 ? 'track.note' : 'track.over')}
      </Words>
      {error && <Notice tone="danger" icon="alert-circle" text={failureText(error)} />}
      {from && (
        <RowGroup>
          <Row
            icon="enter"
            title={t('track.from', { station: railway.stationName(from.stationId) })}
            caption={t('track.change')}
            onPress={() => setFromSeq(undefined)}
          />
        </RowGroup>
      )}
      {starts.length > 0 && (
        <RowGroup title={t(from ? 'track.leaving' : 'track.boarded')}>
          {(from ? ownFirst(after(from), alightingSeq) : starts).map((stop) => (
            <Row
              key={stop.seq}
              icon={from && stop.seq === alightingSeq ? 'flag' : undefined}
              title={railway.stationName(stop.stationId)}
              caption={clockText(stop.arrivesAt)}
              onPress={() => (from ? mutate(stop) : setFromSeq(stop.seq))}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
