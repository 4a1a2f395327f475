import { lastKnownTimeToShow } from '@rail/shared/rules/last-known';
import { isConfirmedDeparted, isLate } from '@rail/shared/rules/status';
import type { Departure, Freshness, StopTimeReply } from '@rail/shared/schemas/departures';
import i18next from 'i18next';
import type { Tone } from '@/theme/colors';
import type { Staleness } from './staleness';
import { formatDateTime } from './times';

const t = i18next.getFixedT(null, 'departures');

/** A badge's text, and its screen-reader version. */
export interface BadgeLabel {
  text: string;
  spoken: string;
  tone: Tone;
  /** Nothing to act on, so it needs no badge to catch the eye. */
  routine?: boolean;
}

type StatusFields = Pick<StopTimeReply, 'status' | 'delayMin'> & Partial<StopTimeReply>;

export function plainBadgeLabel(text: string, tone: Tone): BadgeLabel {
  return { text, spoken: text, tone };
}

function routineLabel(text: string, tone: Tone = 'neutral'): BadgeLabel {
  return { ...plainBadgeLabel(text, tone), routine: true };
}

export function statusLabel(
  stop: StatusFields,
  staleness?: Pick<Staleness, 'outdated'>,
): BadgeLabel {
  const { status, delayMin: count } = stop;
  if (stop.skipped) return plainBadgeLabel(t('status.skipped'), 'danger');
  if (stop.endsHere) return plainBadgeLabel(t('status.endsHere'), 'danger');
  if (status === 'Cancelled') return plainBadgeLabel(t('status.Cancelled'), 'danger');
  // A copy stored by 0.2.0 has no `basis`. There, only a reported departure has an estimate.
  const basis = stop.basis ?? (stop.estimatedAt === null ? 'Timetable' : 'Reported');
  if (status === 'Departed' && !isConfirmedDeparted({ status, basis }))
    return routineLabel(t(basis === 'LastKnown' ? 'status.expectedLeft' : 'status.scheduledLeft'));
  if (status === 'OnTime')
    return staleness?.outdated
      ? routineLabel(t('status.wasOnTime'))
      : routineLabel(t('status.OnTime'), 'accent');
  const delayed = {
    text: t(`delay.${status}`, { count }),
    spoken: t(`spokenDelay.${status}`, { count }),
  };
  // "On time" has lapsed, but the short delay behind the shown estimate is still the latest report.
  if (status === 'Scheduled')
    return { ...routineLabel(t('status.Scheduled')), ...(count > 0 && delayed) };
  if (isLate(stop)) return { ...delayed, tone: 'warning' };
  if (status === 'Departed') return routineLabel(t('status.Departed'));
  return plainBadgeLabel(t(`status.${status}`), status === 'Boarding' ? 'accent' : 'warning');
}

/** Says when a delay, cancellation or track was last reported, once the feed no longer confirms it. */
export function lastKnownLabel(stop: StopTimeReply, freshness: Freshness): BadgeLabel | null {
  const knownAt = lastKnownTimeToShow(stop, freshness);
  if (!knownAt) return null;
  const time = formatDateTime(knownAt, Date.parse(stop.scheduledAt));
  return routineLabel(t('status.lastKnown', { time }), 'warning');
}

/** What the operator says of a train or a stop, in a word or two each. */
export function serviceNotes({
  mode,
  mayLeaveEarly,
  flagStop,
  peak,
  crowding,
}: Partial<
  Pick<Departure, 'mode' | 'mayLeaveEarly' | 'flagStop' | 'peak' | 'crowding'>
>): BadgeLabel[] {
  return [
    mode === 'Bus' ? plainBadgeLabel(t('note.bus'), 'warning') : null,
    mayLeaveEarly ? routineLabel(t('note.mayLeaveEarly'), 'warning') : null,
    flagStop ? routineLabel(t('note.flagStop'), 'warning') : null,
    peak === undefined ? null : routineLabel(t(peak ? 'note.peak' : 'note.offPeak')),
    crowding
      ? routineLabel(t(`crowding.${crowding}`), crowding === 'Heavy' ? 'warning' : 'neutral')
      : null,
  ].filter((label) => label !== null);
}

/** Null when there is no track to speak of. A predicted one always says so. */
export function trackLabel(
  stopTime: Pick<StopTimeReply, 'track' | 'trackPredicted'> & Partial<StopTimeReply>,
): BadgeLabel | null {
  const { track, previousTrack } = stopTime;
  if (track === null) return null;
  if (stopTime.trackPredicted) return plainBadgeLabel(t('track.predicted', { track }), 'hint');
  if (!previousTrack) return plainBadgeLabel(t('track.posted', { track }), 'neutral');
  return plainBadgeLabel(t('track.changed', { track, previousTrack }), 'warning');
}

/** Joins what there is to say into one sentence. */
export function joinWithCommas(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Joins short facts into one caption. */
export function joinWithDots(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
