import { formatClockTime } from '@rail/shared/rules/wall-clock';
import i18next from 'i18next';
import {
  joinWithDots,
  plainLabel,
  joinWithCommas,
  statusLabel,
  trackLabel,
  type BadgeLabel,
} from '@/lib/labels';
import { expectedAt } from '@/lib/staleness';
import { changedTime } from '@/components/rail/trainLabels';
import type { TripDetail, TimelineEntry } from './tripDetail';

const t = i18next.getFixedT(null, 'journey');

export interface TimelineLabels {
  caption: string;
  labels: BadgeLabel[];
  /** All of it, as one sentence for a screen reader. */
  spoken: string;
}

export function timelineLabels(
  entry: TimelineEntry,
  detail: TripDetail,
  station: string,
): TimelineLabels {
  const chip = entry.hint ? [plainLabel(t(`hint.${entry.hint.kind}`), 'hint')] : [];
  if (entry.kind === 'possible') {
    const caption = t('stop.notOfficial');
    return { caption, labels: chip, spoken: joinWithCommas(station, chip[0]?.spoken, caption) };
  }

  const { stop, progress } = entry;
  const { stops, status } = detail.trip;
  const midway = stop !== stops[0] && stop !== stops.at(-1);
  const arrival = formatClockTime(stop.arrivesAt);
  const notes = [
    progress === 'next' && stop !== stops[0] && t('stop.next'),
    stop === detail.boarding && t('stop.boarding'),
    stop === detail.alighting && t('stop.alighting'),
    // The row's own time is the departure, which can be minutes later.
    stop === detail.alighting &&
      !stop.skipped &&
      arrival !== formatClockTime(expectedAt(stop)) &&
      t('stop.arrives', { time: arrival }),
    midway && !stop.pickUp && t('stop.setDownOnly'),
    midway && !stop.setDown && t('stop.pickUpOnly'),
    !stop.official && t('stop.added'),
    !stop.passed && !stop.trackPredicted && trackLabel(stop)?.text,
  ];
  // A cancelled train says so once, in the card above.
  const labels = stop.skipped && status !== 'Cancelled' ? [statusLabel(stop)] : chip;
  const moved = changedTime(stop);
  return {
    caption: joinWithDots(...notes),
    labels,
    spoken: joinWithCommas(
      station,
      t('stop.scheduled', { time: formatClockTime(stop.scheduledAt) }),
      moved && t(stop.passed ? 'stop.actual' : 'stop.expected', { time: moved }),
      status === 'Cancelled' ? statusLabel(stop).spoken : stop.passed && t('stop.passed'),
      ...notes,
      ...labels.map((label) => label.spoken),
    ),
  };
}
