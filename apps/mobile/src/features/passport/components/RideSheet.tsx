import type { TripReply, TripStop } from '@rail/shared/schemas/trips';
import { formatClockTime } from '@rail/shared/rules/wall-clock';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { riderStopFirst } from '@/storage/stationSelection';
import { errorText } from '@/api/errors';
import type { StationIndex } from '@/api/stations';
import { startRide } from '../passportStore';

interface RideSheetProps {
  trip: TripReply;
  railway: StationIndex;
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
      <Text preset="caption" secondary>
        {t(starts.length > 0 ? 'track.note' : 'track.over')}
      </Text>
      {error && <Notice tone="danger" icon="alert-circle" text={errorText(error)} />}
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
          {(from ? riderStopFirst(after(from), alightingSeq) : starts).map((stop) => (
            <Row
              key={stop.seq}
              icon={from && stop.seq === alightingSeq ? 'flag' : undefined}
              title={railway.stationName(stop.stationId)}
              caption={formatClockTime(stop.arrivesAt)}
              onPress={() => (from ? mutate(stop) : setFromSeq(stop.seq))}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
