import type { Station } from '@rail/shared/schemas/stations';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBoard } from '@/api/boards';
import { useStations } from '@/api/stations';
import { useTrip } from '@/api/trips';
import { isBoardable } from '@/components/rail/trainLabels';
import { Notice } from '@/components/ui/Notice';
import { expectedAt } from '@/lib/staleness';
import { formatTime } from '@/lib/times';
import { useMyTrainLegs } from '@/storage/myTrain';
import { serverNow } from '@/storage/serverClock';
import { useMyStations } from '@/storage/useMyStations';
import type { StoredTicket } from '../model/storedTicket';
import { matchesTicketStation } from '../model/ticketOffer';

function PeakNotice({ departsAt, station }: { departsAt: string; station: string }): ReactElement {
  const { t } = useTranslation('tickets');
  return (
    <Notice
      tone="warning"
      icon="warning"
      title={t('activate.peak', { time: formatTime(departsAt), station })}
      text={t('activate.peakText')}
    />
  );
}

function NextTrainWarning({ from, to }: { from: Station; to: Station }): ReactElement | null {
  const train = useBoard(from.id, to.id).reply?.departures.find(
    (departure) => isBoardable(departure) && Date.parse(expectedAt(departure)) > serverNow(),
  );
  return train?.peak ? <PeakNotice departsAt={train.scheduledAt} station={from.name} /> : null;
}

function MyTrainWarning({ tripId, from }: { tripId: string; from: Station }): ReactElement | null {
  const trip = useTrip(tripId).reply;
  const stop = trip?.stops.find(({ stationId }) => stationId === from.id);
  return trip?.peak && stop ? (
    <PeakNotice departsAt={stop.scheduledAt} station={from.name} />
  ) : null;
}

/**
 * Warns when an off-peak ticket is about to start for a train that is known to be peak: the one
 * that it was offered for, the rider's pinned train, or else the next between its stations.
 */
export function PeakWarning({ ticket }: { ticket: StoredTicket }): ReactElement | null {
  const { departsAt, peakFromId } = useLocalSearchParams<{
    departsAt?: string;
    peakFromId?: string;
  }>();
  const stations = useStations().stationIndex;
  const myFrom = stations?.station(useMyStations.getState().fromId);
  const [myTrain] = useMyTrainLegs();
  if (departsAt)
    return peakFromId ? (
      <PeakNotice
        departsAt={departsAt}
        station={stations?.station(peakFromId)?.name ?? ticket.origin}
      />
    ) : null;

  const boardsAt = stations?.station(myTrain?.fromStationId);
  if (myTrain && boardsAt) return <MyTrainWarning tripId={myTrain.tripId} from={boardsAt} />;

  const [origin, destination] = (['origin', 'destination'] as const).map((end) =>
    stations?.stations.find((station) => matchesTicketStation(ticket, end, station)),
  );
  if (!origin || !destination) return null;
  const reversed = myFrom === destination && ticket.eitherDirection !== false;
  return reversed ? (
    <NextTrainWarning from={destination} to={origin} />
  ) : (
    <NextTrainWarning from={origin} to={destination} />
  );
}
