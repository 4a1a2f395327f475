import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { connectionCheckResource } from '@/api/connections';
import { RequestError } from '@/api/errors';
import { resourceQuery } from '@/api/resource';
import { useStations } from '@/api/stations';
import { tripQuery } from '@/api/trips';
import { useMyTrainLegs, type PinnedLeg } from '@/storage/myTrain';
import { updateConnection, updateLeg } from './myTrainActions';

/** A write that fails is made again at the next refresh. */
const ignoreError = (): void => {};

function LegPoller({ id, tripId }: Pick<PinnedLeg, 'id' | 'tripId'>): null {
  const { railway } = useStations();
  const { data, error, dataUpdatedAt, errorUpdatedAt, isFetchedAfterMount } = useQuery(
    tripQuery(tripId),
  );
  useEffect(() => {
    // A reply from before the pin could be older than what the rider saw when pinning.
    if (!railway || !isFetchedAfterMount) return;
    const notFound = error instanceof RequestError && error.status === 404;
    const trip = notFound ? 'notFound' : error ? 'unreachable' : data;
    if (trip) updateLeg(id, trip, railway).catch(ignoreError);
  }, [id, data, error, dataUpdatedAt, errorUpdatedAt, isFetchedAfterMount, railway]);
  return null;
}

function ConnectionPoller({ id }: { id: string }): null {
  const { railway } = useStations();
  const { data, isFetchedAfterMount } = useQuery(resourceQuery(connectionCheckResource(id)));
  useEffect(() => {
    if (railway && data && isFetchedAfterMount)
      updateConnection(id, data, railway).catch(ignoreError);
  }, [id, data, isFetchedAfterMount, railway]);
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
