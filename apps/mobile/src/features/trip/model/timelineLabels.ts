import { isConfirmedDeparted } from '@rail/shared/rules/status';
import type { TripStop } from '@rail/shared/schemas/trips';
import i18next from 'i18next';
import {
  joinWithDots,
  plainBadgeLabel,
  joinWithCommas,
  serviceNotes,
  statusLabel,
  trackLabel,
  type BadgeLabel,
} from '@/lib/labels';
import { expectedAt } from '@/lib/staleness';
import { expectedTimeIfChanged } from '@/components/rail/trainLabels';
import type { StationIndex } from '@/api/stations';
import { hintCaption } from '@/components/rail/hintText';
import { formatTime } from '@/lib/times';
import { timelineEntryStop, type TripDetail, type TimelineEntry } from './tripDetail';

const t = i18next.getFixedT(null, 'trip');

export interface TimelineLabels {
  caption: string;
  labels: BadgeLabel[];
  /** All of it, as one sentence for a screen reader. */
  spoken: string;
}

export function timelineLabels(
  entry: TimelineEntry,
  detail: TripDetail,
  stationIndex: StationIndex,
): TimelineLabels {
  const station = stationIndex.stationName(timelineEntryStop(entry).stationId);
  const hintNote = entry.hint && hintCaption(entry.hint, station);
  const chip = entry.hint ? [plainBadgeLabel(t(`hint.${entry.hint.kind}`), 'hint')] : [];
  if (entry.kind === 'possible') {
    const notes = [t('stop.notOfficial'), hintNote];
    return {
      caption: joinWithDots(...notes),
      labels: chip,
      spoken: joinWithCommas(station, chip[0]?.spoken, ...notes),
    };
  }

  const { stop, progress } = entry;
  const { stops, status } = detail.trip;
  const midway = stop !== stops[0] && stop !== stops.at(-1);
  const arrival = formatTime(stop.arrivesAt);
  const ahead = !stop.passed && stop.status !== 'Cancelled';
  const zoneAt = ({ stationId }: TripStop): string | undefined =>
    stationIndex.station(stationId)?.timeZoneName;
  const zone = stops.some((other) => zoneAt(other) !== zoneAt(stop)) && zoneAt(stop);
  const notes = [
    progress === 'next' && stop !== stops[0] && t('stop.next'),
    stop === detail.boarding && t('stop.boarding'),
    stop === detail.alighting && t('stop.alighting'),
    // The row's own time is the departure, which can be minutes later.
    stop === detail.alighting &&
      !stop.skipped &&
      arrival !== formatTime(expectedAt(stop)) &&
      t('stop.arrives', { time: arrival }),
    midway && !stop.pickUp && !stop.endsHere && t('stop.setDownOnly'),
    midway && !stop.setDown && t('stop.pickUpOnly'),
    !stop.official && t('stop.added'),
    !stop.passed && !stop.trackPredicted && trackLabel(stop)?.text,
    ...(ahead ? serviceNotes(stop).map(({ text }) => text) : []),
    ahead && stationIndex.station(stop.stationId)?.stepFree && t('about.stepFree'),
    zone && t('stop.zone', { zone }),
  ];
  // A cancelled train says so once, in the card above.
  const labels =
    (stop.skipped || stop.endsHere) && status !== 'Cancelled' ? [statusLabel(stop)] : chip;
  const moved = expectedTimeIfChanged(stop);
  return {
    caption: joinWithDots(...notes, hintNote),
    labels,
    spoken: joinWithCommas(
      station,
      t('stop.scheduled', { time: formatTime(stop.scheduledAt) }),
      moved && t(isConfirmedDeparted(stop) ? 'stop.actual' : 'stop.expected', { time: moved }),
      isConfirmedDeparted(stop)
        ? t('stop.passed')
        : (status === 'Cancelled' || stop.status === 'Departed') && statusLabel(stop).spoken,
      ...notes,
      ...labels.map((label) => label.spoken),
      hintNote,
    ),
  };
}
