import type { TripReply, TripStop } from '@rail/shared/schemas/trips';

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
import { expectedAt } from '@/lib/staleness';
import { formatTime } from '@/lib/times';
import { serverNow } from '@/storage/serverClock';
import { canHaveBoarded, tripLeg } from '../model/leg';
import { confirmBoarding } from '../myTrainActions';

interface BoardingSheetProps {
  trip: TripReply;
  stationIndex: StationIndex;
  /** The rider's stops, where they are known. */
  boardingSeq: number | undefined;
  alightingSeq: number | undefined;
  onClose: () => void;
}

/** Asks for the two ends of a ride, and pins it as one that counts in the Passport. */
export function BoardingSheet({
  trip,
  stationIndex,
  boardingSeq,
  alightingSeq,
  onClose,
}: BoardingSheetProps): ReactElement {
  const { t } = useTranslation('myTrain', { keyPrefix: 'board' });
  const [fromSeq, setFromSeq] = useState(boardingSeq);
  const served = trip.stops.filter((stop) => !stop.skipped && stop.status !== 'Cancelled');
  const after = ({ seq }: TripStop): TripStop[] =>
    served.filter((stop) => stop.seq > seq && !stop.passed && stop.setDown);
  const pickUps = served.filter((stop) => stop.pickUp && after(stop).length > 0);
  const starts = pickUps.filter((stop) => canHaveBoarded(stop, serverNow()));
  const from = starts.find(({ seq }) => seq === fromSeq);
  const { mutate, error } = useMutation({
    mutationFn: (to: TripStop) => confirmBoarding(tripLeg(trip, from!, to)),
    onSuccess: onClose,
  });

  return (
    <Sheet title={t('action')} onClose={onClose}>
      <Text preset="caption" secondary>
        {t(starts.length > 0 ? 'note' : pickUps.length > 0 ? 'tooEarly' : 'over')}
      </Text>
      {error && <Notice tone="danger" icon="alert-circle" text={errorText(error)} />}
      {from && (
        <RowGroup>
          <Row
            icon="enter"
            title={t('from', { station: stationIndex.stationName(from.stationId) })}
            caption={t('change')}
            onPress={() => setFromSeq(undefined)}
          />
        </RowGroup>
      )}
      {starts.length > 0 && (
        <RowGroup title={t(from ? 'whereTo' : 'whereFrom')}>
          {(from ? riderStopFirst(after(from), alightingSeq) : starts).map((stop) => (
            <Row
              key={stop.seq}
              icon={from && stop.seq === alightingSeq ? 'flag' : undefined}
              title={stationIndex.stationName(stop.stationId)}
              caption={formatTime(from ? stop.arrivesAt : expectedAt(stop))}
              onPress={() => (from ? mutate(stop) : setFromSeq(stop.seq))}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
