import type { TripReply } from '@rail/shared/calls/trips';
import { useMemo } from 'react';
import { useStanding, type Moment } from '@/features/departures/hooks/useStanding';
import { useTrackAnnouncements } from '@/features/departures/hooks/useTrackAnnouncements';
import type { Fetched } from '@/services/replies';
import { useTrip } from '@/services/trips';
import { journeyOf, type Journey, type RiderEnds } from '../model/journey';

interface JourneyModel extends Fetched<TripReply> {
  journey: Journey | undefined;
  moment: Moment;
}

export function useJourney(tripId: string, { stationId, seq, toId }: RiderEnds): JourneyModel {
  const fetched = useTrip(tripId);
  const moment = useStanding(fetched);
  const { reply } = fetched;
  const { kept, feed } = moment;
  const journey = useMemo(
    () => reply && journeyOf(reply, { stationId, seq, toId }, { kept, feed }),
    [reply, stationId, seq, toId, kept, feed],
  );
  useTrackAnnouncements(
    journey ? [{ ...journey.focus, destination: journey.trip.destination }] : [],
  );
  return { ...fetched, journey, moment };
}
