import { clockText } from '@rail/shared/rules/wall-clock';
import i18next from 'i18next';
import {
  dotted,
  plainLabel,
  sentence,
  statusLabel,
  trackLabel,
  type Label,
} from '@/features/departures/model/labels';
import { expectedAt } from '@/features/departures/model/standing';
import { movedTime } from '@/features/departures/model/trainWords';
import type { Journey, TimelineEntry } from './journey';

const t = i18next.getFixedT(null, 'journey');

export interface EntryWords {
  caption: string;
  labels: Label[];
  /** All of it, as one sentence for a screen reader. */
  spoken: string;
}

export function entryWords(entry: TimelineEntry, journey: Journey, station: string): EntryWords {
  const chip = entry.hint ? [plainLabel(t(`hint.${entry.hint.kind}`), 'hint')] : [];
  if (entry.kind === 'possible') {
    const caption = t('stop.notOfficial');
    return { caption, labels: chip, spoken: sentence(station, chip[0]?.spoken, caption) };
  }

  const { stop, progress } = entry;
  const { stops, status } = journey.trip;
  const midway = stop !== stops[0] && stop !== stops.at(-1);
  const arrival = clockText(stop.arrivesAt);
  const notes = [
    progress === 'next' && stop !== stops[0] && t('stop.next'),
    stop === journey.boarding && t('stop.boarding'),
    stop === journey.alighting && t('stop.alighting'),
    // The row's own time is the departure, which can be minutes later.
    stop === journey.alighting &&
      !stop.skipped &&
      arrival !== clockText(expectedAt(stop)) &&
      t('stop.arrives', { time: arrival }),
    midway && !stop.pickUp && t('stop.setDownOnly'),
    midway && !stop.setDown && t('stop.pickUpOnly'),
    !stop.official && t('stop.added'),
    !stop.passed && !stop.trackPredicted && trackLabel(stop)?.text,
  ];
  // A cancelled train says so once, in the card above.
  const labels = stop.skipped && status !== 'Cancelled' ? [statusLabel(stop)] : chip;
  const moved = movedTime(stop);
  return {
    caption: dotted(...notes),
    labels,
    spoken: sentence(
      station,
      t('stop.scheduled', { time: clockText(stop.scheduledAt) }),
      moved && t(stop.passed ? 'stop.actual' : 'stop.expected', { time: moved }),
      status === 'Cancelled' ? statusLabel(stop).spoken : stop.passed && t('stop.passed'),
      ...notes,
      ...labels.map((label) => label.spoken),
    ),
  };
}
