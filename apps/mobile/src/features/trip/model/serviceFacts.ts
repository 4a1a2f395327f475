import type { TripStop } from '@rail/shared/schemas/trips';
import i18next from 'i18next';
import type { StationIndex } from '@/api/stations';
import type { IconName } from '@/components/ui/Icon';
import { joinWithCommas, joinWithDots, serviceNotes } from '@/lib/labels';
import type { TripDetail } from './tripDetail';

const t = i18next.getFixedT(null, 'trip', 'about');

interface ServiceFact {
  icon: IconName;
  title: string;
  caption?: string;
}

function stationFact(stop: TripStop, stationIndex: StationIndex): ServiceFact[] {
  const stepFree = stationIndex.station(stop.stationId)?.stepFree;
  const caption = joinWithDots(
    stop.plannedTrack && !stop.passed && t('plannedTrack', { track: stop.plannedTrack }),
    stop.flagStop && t('flagStop'),
    stepFree !== undefined && t(stepFree ? 'stepFree' : 'notStepFree'),
  );
  return caption
    ? [{ icon: 'business', title: stationIndex.stationName(stop.stationId), caption }]
    : [];
}

/** What the operator says of a train and of the rider's stops on it, in full. */
export function serviceFacts(
  { trip, boarding, alighting, focus }: TripDetail,
  stationIndex: StationIndex,
): ServiceFact[] {
  const { mode, peak, crowding, crowdingBySection = [], stops } = trip;
  const facts: ServiceFact[] = [];
  if (mode === 'Bus') facts.push({ icon: 'bus', title: t('bus') });
  if (peak !== undefined) facts.push({ icon: 'ticket', title: t(peak ? 'peak' : 'offPeak') });
  const sections = crowdingBySection.map(
    (section) => `${t(`section.${section.position}`)}: ${serviceNotes(section)[0]?.text}`,
  );
  for (const { text } of serviceNotes({ crowding }))
    facts.push({ icon: 'people', title: text, caption: joinWithDots(...sections) || undefined });
  for (const note of new Set(stops.flatMap(({ notes }) => notes ?? []))) {
    const noted = stops.filter(({ notes }) => notes?.includes(note));
    facts.push({
      icon: 'information',
      title: note,
      caption: joinWithCommas(...noted.map(({ stationId }) => stationIndex.stationName(stationId))),
    });
  }
  const ownStops = stops.filter((stop) => [boarding, alighting, focus].includes(stop));
  return [...facts, ...ownStops.flatMap((stop) => stationFact(stop, stationIndex))];
}
