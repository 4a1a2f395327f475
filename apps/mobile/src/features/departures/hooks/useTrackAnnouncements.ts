import type { Departure, StationCall } from '@rail/shared/calls/departures';
import { clockText } from '@rail/shared/rules/wall-clock';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '@/services/announce';
import { trackLabel } from '../model/labels';
import { callKey } from '../model/trainWords';

/** Tells a screen reader, once, when a train on screen moves to another track. */
export function useTrackAnnouncements(
  calls: (StationCall & Pick<Departure, 'destination'>)[],
): void {
  const { t } = useTranslation('departures');
  const seen = useRef(new Map<string, string | null>());
  useEffect(() => {
    const before = seen.current;
    seen.current = new Map(calls.map((call) => [callKey(call), call.track]));
    const news = calls.flatMap((call) => {
      const was = before.get(callKey(call));
      const moved = call.previousTrack !== null && was !== undefined && was !== call.track;
      const change = moved && trackLabel(call)?.spoken;
      const time = clockText(call.scheduledAt);
      return change ? t('track.announcement', { time, destination: call.destination, change }) : [];
    });
    if (news.length > 0) announce(news.join(' '));
  }, [calls, t]);
}
