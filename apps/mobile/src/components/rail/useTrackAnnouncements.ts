import type { Departure, StopTimeReply } from '@rail/shared/schemas/departures';
import { formatTime } from '@/lib/times';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '@/platform/announce';
import { trackLabel } from '@/lib/labels';
import { useMyTrainLegs } from '@/storage/myTrain';
import { stopTimeKey } from './trainLabels';

/** Tells a screen reader, once, when a train on screen moves to another track. */
export function useTrackAnnouncements(
  stopTimes: (StopTimeReply & Pick<Departure, 'destination'>)[],
): void {
  const { t } = useTranslation('departures');
  const seen = useRef(new Map<string, string | null>());
  const myLegs = useMyTrainLegs();
  useEffect(() => {
    const before = seen.current;
    seen.current = new Map(stopTimes.map((stopTime) => [stopTimeKey(stopTime), stopTime.track]));
    const news = stopTimes.flatMap((stopTime) => {
      // "My train" has announcements of its own.
      if (
        myLegs.some(
          (leg) => leg.tripId === stopTime.tripId && leg.fromStationId === stopTime.stationId,
        )
      )
        return [];
      const was = before.get(stopTimeKey(stopTime));
      const changed =
        stopTime.previousTrack !== null && was !== undefined && was !== stopTime.track;
      const change = changed && trackLabel(stopTime)?.spoken;
      const time = formatTime(stopTime.scheduledAt);
      return change
        ? t('track.announcement', { time, destination: stopTime.destination, change })
        : [];
    });
    if (news.length > 0) announce([...new Set(news)].join(' '));
  }, [stopTimes, myLegs, t]);
}
