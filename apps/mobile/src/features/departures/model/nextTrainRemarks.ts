import { isInDoubt } from '@rail/shared/rules/hints';
import i18next from 'i18next';
import { hintReason } from '@/components/rail/hintText';
import { arrivalSkippedLabel } from '@/components/rail/trainLabels';
import { plainLabel, statusLabel, type BadgeLabel } from '@/lib/labels';
import { expectedAt } from '@/lib/staleness';
import { durationLabel, formatTime, minutesBetween } from '@/lib/times';
import { comingRows, fasterThanNext, unusableBefore, type Board } from './board';
import { adviceFor, type RowContext } from './rowLabels';

const t = i18next.getFixedT(null, 'departures');

/** What the next train's card says of its hints, and of the trains before and after it. */
export function nextTrainRemarks({ row, railway, toId }: RowContext, board: Board): BadgeLabel[] {
  const reasons = row.hints.map((hint) => hintReason(hint, railway.stationName(hint.stationId)));
  const faster = fasterThanNext(board);
  const suggestion = faster
    ? t(faster.connection ? 'board.fasterWithChange' : 'board.faster', {
        time: formatTime(expectedAt(faster)),
        duration: durationLabel(minutesBetween(faster.arrivesAt!, row.arrivesAt!)).text,
      })
    : adviceFor(row, comingRows(board));
  const noSaferTrain = isInDoubt(row) && !suggestion ? t('advice.none') : '';
  const unusable = unusableBefore(board).map((other) => {
    const skipsTo = other.status !== 'Cancelled' && toId;
    const reason = skipsTo ? arrivalSkippedLabel(railway.stationName(toId)) : statusLabel(other);
    const time = formatTime(other.scheduledAt);
    return t('board.unusable', { time, destination: other.destination, reason: reason.text });
  });
  return [
    ...reasons.map((text) => plainLabel(text, 'hint')),
    plainLabel(suggestion ?? '', 'accent'),
    plainLabel(noSaferTrain, 'neutral'),
    ...unusable.map((text) => plainLabel(text, 'danger')),
  ].filter(({ text }) => text !== '');
}
