import type { StopTimeReply, TrainStatus } from '@rail/shared/schemas/departures';
import { LATE_FROM_MIN } from '@rail/shared/rules/status';
import i18next from 'i18next';
import type { Tone } from '@/theme/colors';

const t = i18next.getFixedT(null, 'departures');

/** A badge's words, and the same as a screen reader should say them. */
export interface BadgeLabel {
  text: string;
  spoken: string;
  tone: Tone;
  /** Nothing to act on, so it needs no badge to catch the eye. */
  routine?: boolean;
}

type StatusFields = Pick<StopTimeReply, 'status' | 'delayMin'> & Partial<StopTimeReply>;

const STATUS_TONES: Record<TrainStatus, Tone> = {
  Scheduled: 'neutral',
  OnTime: 'accent',
  Late: 'warning',
  Boarding: 'accent',
  AllAboard: 'warning',
  Departed: 'neutral',
  Cancelled: 'danger',
};

export function plainLabel(text: string, tone: Tone): BadgeLabel {
  return { text, spoken: text, tone };
}

export function statusLabel({ status, delayMin, skipped, estimatedAt }: StatusFields): BadgeLabel {
  if (skipped) return plainLabel(t('status.skipped'), 'danger');
  // With no word from the operator, that it has left is only the timetable's guess.
  if (status === 'Departed' && estimatedAt === null)
    return { ...plainLabel(t('status.presumed'), 'neutral'), routine: true };
  if (status === 'Late' || (status === 'Departed' && delayMin >= LATE_FROM_MIN)) {
    const count = delayMin;
    return {
      text: t(`delay.${status}`, { count }),
      spoken: t(`delay.spoken${status}`, { count }),
      tone: 'warning',
    };
  }
  const routine = ['Scheduled', 'OnTime', 'Departed'].includes(status);
  return { ...plainLabel(t(`status.${status}`), STATUS_TONES[status]), routine };
}

/** Null when there is no track to speak of. A predicted one always says so. */
export function trackLabel(stopTime: StopTimeReply): BadgeLabel | null {
  const { track, previousTrack } = stopTime;
  if (track === null) return null;
  if (stopTime.trackPredicted) return plainLabel(t('track.predicted', { track }), 'hint');
  if (previousTrack === null) return plainLabel(t('track.posted', { track }), 'neutral');
  return plainLabel(t('track.changed', { track, previousTrack }), 'warning');
}

/** Joins what there is to say into one sentence. */
export function joinWithCommas(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Joins short facts into one caption. */
export function joinWithDots(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
