import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { trainConnectionCheckResource } from '@/api/connections';
import { RequestError } from '@/api/errors';
import { resourceQuery } from '@/api/resource';
import { useStations } from '@/api/stations';
import { tripQuery } from '@/api/trips';
import { useMyTrainLegs, type PinnedLeg } from '@/storage/myTrain';
import { updatePinnedConnection, updatePinnedLeg } from './myTrainActions';

/** A write that fails is made again at the next refresh. */
const ignoreError = (): void => {};

function LegPoller({ id, tripId }: Pick<PinnedLeg, 'id' | 'tripId'>): null {
  const { stationIndex } = useStations();
  const { data, error, dataUpdatedAt, errorUpdatedAt, isFetchedAfterMount } = useQuery(
    tripQuery(tripId),
  );
  useEffect(() => {
    // A reply from before the pin could be older than what the rider saw when pinning.
    if (!stationIndex || !isFetchedAfterMount) return;
    const notFound = error instanceof RequestError && error.status === 404;
    const trip = notFound ? 'notFound' : error ? 'unreachable' : data;
    if (trip) updatePinnedLeg(id, trip, stationIndex).catch(ignoreError);
  }, [id, data, error, dataUpdatedAt, errorUpdatedAt, isFetchedAfterMount, stationIndex]);
  return null;
}

function ConnectionPoller({ id }: { id: string }): null {
  const { stationIndex } = useStations();
  const { data, isFetchedAfterMount } = useQuery(resourceQuery(trainConnectionCheckResource(id)));
  useEffect(() => {
    if (stationIndex && data && isFetchedAfterMount)
      updatePinnedConnection(id, data, stationIndex).catch(ignoreError);
  }, [id, data, isFetchedAfterMount, stationIndex]);
  return null;
}

/** Follows the pinned train whichever screen is open, with or without a subscription. */
export function MyTrainTasks(): ReactElement {
  const legs = useMyTrainLegs();
  const connectionId = legs[0]?.connectionId;
  return (
    <>
      {legs.map(({ id, tripId }) => (
        <LegPoller key={id} id={id} tripId={tripId} />
      ))}
      {connectionId && <ConnectionPoller key={connectionId} id={connectionId} />}
    </>
  );
}
