import { isAtRisk } from '@rail/shared/rules/hints';
import i18next from 'i18next';
import { hintReason } from '@/components/rail/hintText';
import { arrivalSkippedLabel } from '@/components/rail/trainLabels';
import { plainBadgeLabel, statusLabel, type BadgeLabel } from '@/lib/labels';
import { expectedAt } from '@/lib/staleness';
import { durationLabel, formatTime, minutesBetween } from '@/lib/times';
import { comingRows, rowFasterThanNextTrain, unboardableBeforeNext, type Board } from './board';
import { alternativeTrainAdvice, type RowContext } from './rowLabels';

const t = i18next.getFixedT(null, 'departures');

/** What the next train's card says of its hints, and of the trains before and after it. */
export function nextTrainRemarks(
  { row, stationIndex, toId }: RowContext,
  board: Board,
): BadgeLabel[] {
  const reasons = row.hints.map((hint) =>
    hintReason(hint, stationIndex.stationName(hint.stationId)),
  );
  const faster = rowFasterThanNextTrain(board);
  const suggestion = faster
    ? t(faster.connection ? 'board.fasterWithChange' : 'board.faster', {
        time: formatTime(expectedAt(faster)),
        duration: durationLabel(minutesBetween(faster.arrivesAt!, row.arrivesAt!)).text,
      })
    : alternativeTrainAdvice(row, comingRows(board));
  const noSaferTrain = isAtRisk(row) && !suggestion ? t('advice.none') : '';
  const unusable = unboardableBeforeNext(board).map((other) => {
    const skipsTo = other.status !== 'Cancelled' && toId;
    const reason = skipsTo
      ? arrivalSkippedLabel(stationIndex.stationName(toId))
      : statusLabel(other);
    const time = formatTime(other.scheduledAt);
    return t('board.unusable', { time, destination: other.destination, reason: reason.text });
  });
  return [
    ...reasons.map((text) => plainBadgeLabel(text, 'hint')),
    plainBadgeLabel(suggestion ?? '', 'accent'),
    plainBadgeLabel(noSaferTrain, 'neutral'),
    ...unusable.map((text) => plainBadgeLabel(text, 'danger')),
  ].filter(({ text }) => text !== '');
}
