import type { TrainConnectionCheckReply } from '@rail/shared/schemas/connections';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { trainConnectionCheckResource } from '@/api/connections';
import { isNotFound } from '@/api/errors';
import { resourceQuery } from '@/api/resource';
import { useStations } from '@/api/stations';
import { tripQuery } from '@/api/trips';
import { useMyTrainLegs, type PinnedLeg } from '@/storage/myTrain';
import { updatePinnedConnection, updatePinnedLeg } from './myTrainActions';

/** A write that fails is made again at the next refresh. */
const ignoreError = (): void => {};

interface LegPollerProps extends Pick<PinnedLeg, 'id' | 'tripId'> {
  check?: TrainConnectionCheckReply;
}

function LegPoller({ id, tripId, check }: LegPollerProps): null {
  const { stationIndex } = useStations();
  const { data, error, dataUpdatedAt, errorUpdatedAt, isFetchedAfterMount } = useQuery(
    tripQuery(tripId),
  );
  useEffect(() => {
    // A reply from before the pin could be older than what the rider saw when pinning.
    if (!stationIndex || !isFetchedAfterMount) return;
    const trip = isNotFound(error) ? 'notFound' : error ? 'unreachable' : data;
    if (trip) updatePinnedLeg(id, trip, stationIndex, check).catch(ignoreError);
  }, [id, data, error, dataUpdatedAt, errorUpdatedAt, isFetchedAfterMount, stationIndex, check]);
  return null;
}

function ConnectionPoller({
  id,
  legs,
}: {
  id: string;
  legs: readonly PinnedLeg[];
}): ReactElement[] {
  const { stationIndex } = useStations();
  const { data, isFetchedAfterMount } = useQuery(resourceQuery(trainConnectionCheckResource(id)));
  useEffect(() => {
    if (stationIndex && data && isFetchedAfterMount)
      updatePinnedConnection(id, data, stationIndex).catch(ignoreError);
  }, [id, data, isFetchedAfterMount, stationIndex]);
  // Until the connection has been checked, it is not known which of its trains the rider can be on.
  if (!isFetchedAfterMount) return [];
  return legs.map((leg) => <LegPoller key={leg.id} id={leg.id} tripId={leg.tripId} check={data} />);
}

/** Follows the pinned train whichever screen is open, with or without a subscription. */
export function MyTrainTasks(): ReactElement {
  const legs = useMyTrainLegs();
  const connectionId = legs[0]?.connectionId;
  if (connectionId) return <ConnectionPoller key={connectionId} id={connectionId} legs={legs} />;
  return (
    <>
      {legs.map(({ id, tripId }) => (
        <LegPoller key={id} id={id} tripId={tripId} />
      ))}
    </>
  );
}
