import { LATE_THRESHOLD_MINUTES } from '@rail/shared/rules/status';
import type { TrainConnectionCheckReply } from '@rail/shared/schemas/connections';
import i18next from 'i18next';
import type { StationIndex } from '@/api/stations';
import { joinWithCommas } from '@/lib/labels';
import { formatDayUnlessToday, formatTime } from '@/lib/times';
import type { LegStatus, PinnedLeg } from '@/storage/myTrain';
import type { Tone } from '@/theme/colors';

const t = i18next.getFixedT(null, 'myTrain');

export interface BannerMessage {
  /** A newer message on the same topic replaces the older one. */
  topic: string;
  tone: Tone;
  title: string;
  text?: string;
}

export const CONNECTION_TOPIC = 'connection';
export const RIDE_TOPIC = 'ride';

/** `delayStationId` is the station at which the delay applies. */
export function statusMessages(
  leg: PinnedLeg,
  { disruption, track, delayMin }: Partial<LegStatus>,
  delayStationId: string,
  { stationName }: StationIndex,
): BannerMessage[] {
  const ends = { from: stationName(leg.fromStationId), to: stationName(leg.toStationId) };
  const messages: BannerMessage[] = [];
  const add = (topic: keyof LegStatus, tone: Tone, title: string): void =>
    void messages.push({ topic: `${leg.id} ${topic}`, tone, title });

  if (disruption !== undefined)
    add(
      'disruption',
      disruption ? 'danger' : 'accent',
      t(`news.${disruption ?? 'restored'}`, ends),
    );
  if (track) add('track', 'accent', t('news.track', { ...ends, track }));
  if (delayMin !== undefined) {
    const late = delayMin >= LATE_THRESHOLD_MINUTES;
    const facts = { count: delayMin, station: stationName(delayStationId) };
    add('delayMin', late ? 'warning' : 'accent', t(late ? 'news.late' : 'news.onTime', facts));
  }
  return messages;
}

/** A connection's problem, and its alternative. */
export function problemMessage(
  { connection, problem, alternative }: TrainConnectionCheckReply,
  { stationName }: StationIndex,
  nowMs: number,
): (BannerMessage & { text: string }) | undefined {
  if (!problem) return undefined;
  const nextLeg =
    alternative?.legs.find(({ tripId }, index) => tripId !== connection.legs[index]?.tripId) ??
    alternative?.legs.at(-1);
  return {
    topic: CONNECTION_TOPIC,
    tone: problem.kind === 'TightChange' ? 'warning' : 'danger',
    title: t(`problem.${problem.kind}`, { station: stationName(problem.stationId) }),
    text:
      alternative && nextLeg
        ? t('alternative.text', {
            time: joinWithCommas(
              formatDayUnlessToday(nextLeg.departsAt, nowMs),
              formatTime(nextLeg.departsAt),
            ),
            station: stationName(nextLeg.fromStationId),
            arrival: formatTime(alternative.arrivesAt),
          })
        : t('alternative.none'),
  };
}
