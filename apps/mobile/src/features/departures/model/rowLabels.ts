import { findAlternativeDeparture, isAtRisk } from '@rail/shared/rules/hints';
import type { Connection } from '@rail/shared/schemas/connections';
import i18next from 'i18next';
import type { StationIndex } from '@/api/stations';
import {
  arrivalSkippedLabel,
  expectedTimeIfChanged,
  hintLabel,
  isBoardable,
  trainName,
} from '@/components/rail/trainLabels';
import {
  joinWithCommas,
  lastKnownLabel,
  plainBadgeLabel,
  serviceNotes,
  statusLabel,
  trackLabel,
  type BadgeLabel,
} from '@/lib/labels';
import { expectedAt } from '@/lib/staleness';
import {
  durationLabel,
  formatDayUnlessToday,
  formatTime,
  formatTimeAtStation,
  minutesBetween,
} from '@/lib/times';
import { LIVE_STALENESS, type BoardRow } from './rows';

const t = i18next.getFixedT(null, 'departures');

/** A row, and what is needed to put it into words. */
export interface RowContext {
  row: BoardRow;
  stationIndex: StationIndex;
  toId?: string;
  /** Its day, when that is not today. */
  day?: string;
  /** It is a line of the timetable, which says nothing of how the train is running. */
  planned?: boolean;
  /** The train to take in its place. */
  advice?: string;
}

interface RowLabels {
  status: BadgeLabel | null;
  track: BadgeLabel | null;
  /** Brief facts such as Peak, which share a line with the train's name. */
  notes: BadgeLabel[];
  /** What the rider must know before boarding. These get a line of their own. */
  warnings: BadgeLabel[];
  arrival: { time: string; duration: string } | undefined;
  /** Where the rider changes or walks. */
  via: string | undefined;
  /** All of it, as one sentence for a screen reader. */
  spoken: string;
}

export function viaText(
  { legs, changes, walkBeforeMin, walkAfterMin }: Connection,
  stationIndex: StationIndex,
): string {
  const stations = changes.map(({ stationId }) => stationIndex.stationName(stationId)).join(', ');
  return joinWithCommas(
    walkBeforeMin > 0 &&
      t('connection.walk', {
        count: walkBeforeMin,
        station: stationIndex.stationName(legs[0]!.fromStationId),
      }),
    stations && t('connection.changeAt', { stations }),
    walkAfterMin > 0 && t('connection.walkAfter', { count: walkAfterMin }),
  );
}

function warningLabels({ row, stationIndex, toId }: RowContext): BadgeLabel[] {
  const skipsTo = row.status !== 'Cancelled' && row.arrivalSkipped;
  const laterBus = row.connection?.legs.slice(1).some(({ mode }) => mode === 'Bus');
  return [
    skipsTo && toId ? arrivalSkippedLabel(stationIndex.stationName(toId)) : null,
    laterBus ? plainBadgeLabel(t('connection.partByBus'), 'warning') : null,
    row.extra ? plainBadgeLabel(t('row.extra'), 'neutral') : null,
    ...(isBoardable(row) ? row.hints : []).map((hint) => hintLabel(hint, stationIndex)),
    lastKnownLabel(row, row.staleness ?? LIVE_STALENESS),
  ].filter((label) => label !== null);
}

export function rowLabels(context: RowContext): RowLabels {
  const { row, stationIndex, toId, day, planned, advice } = context;
  const [status, track] = planned
    ? [null, null]
    : [statusLabel(row, row.staleness), trackLabel(row)];
  const notes = isBoardable(row) ? serviceNotes(row) : [];
  const warnings = warningLabels(context);
  const via = row.connection && viaText(row.connection, stationIndex);
  const expected = expectedTimeIfChanged(row);
  const arrival =
    toId && row.arrivesAt && isBoardable(row)
      ? {
          station: stationIndex.stationName(toId),
          time: formatTimeAtStation(row.arrivesAt, stationIndex.station(toId), row.scheduledAt),
          duration: durationLabel(minutesBetween(expectedAt(row), row.arrivesAt)),
        }
      : undefined;
  return {
    status,
    track,
    notes,
    warnings,
    via,
    arrival: arrival && { time: arrival.time, duration: arrival.duration.text },
    spoken: joinWithCommas(
      day,
      t('row.spoken', { time: formatTime(row.scheduledAt), destination: row.destination }),
      expected && t('row.expected', { time: expected }),
      ...[status, track, ...warnings].map((label) => label?.spoken),
      via,
      arrival && t('row.spokenArrives', { station: arrival.station, time: arrival.time }),
      arrival?.duration.spoken,
      ...notes.map(({ spoken }) => spoken),
      stationIndex.line(row.lineId)?.name,
      trainName(row),
      advice,
    ),
  };
}

/** For a train that is cancelled, skips or may skip: the next one that does not, and what it costs. */
export function alternativeTrainAdvice(row: BoardRow, candidates: BoardRow[]): string | undefined {
  const alternative = isAtRisk(row) && findAlternativeDeparture(row, candidates);
  if (!alternative) return undefined;
  const { departure, extraMinutes } = alternative;
  const leavesAt = expectedAt(departure);
  const day = formatDayUnlessToday(leavesAt, Date.parse(row.scheduledAt));
  const time = day ? `${formatTime(leavesAt)} (${day})` : formatTime(leavesAt);
  const cost =
    extraMinutes > 0
      ? t('advice.later', { duration: durationLabel(extraMinutes).text })
      : t('advice.noLater');
  return t(isBoardable(row) ? 'advice.maySkip' : 'advice.instead', { time, cost });
}
