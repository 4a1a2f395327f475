import type { FeedAlert, FeedEntity } from '@rail/api/operators/gtfs/realtime-messages';
import { seededPick } from './seeded-random';
import { toSeconds, tripDescriptorOf } from './feed';
import { MINUTE, type SimulatedRun } from './simulated-run';
import { ROUTES } from './network';

const PLANNED_ALERT_MS = 6 * 60 * MINUTE;
const NOTABLE_DELAY_MIN = 15;
const CAUSES = ['a signal fault', 'a mechanical problem', 'slippery rails', 'a bridge opening'];

export function alertEntity(
  id: string,
  headline: string,
  detail: string,
  rest: FeedAlert,
): FeedEntity {
  const [headerText, descriptionText] = [headline, detail].map((text) => ({
    translation: [{ text, language: 'en' }],
  }));
  return { id, alert: { headerText, descriptionText, ...rest } };
}

/** One alert for a line and one for a station, which change every six hours. */
function plannedAlerts(now: number): FeedEntity[] {
  const slot = Math.floor(now / PLANNED_ALERT_MS);
  const activePeriod = [
    { start: toSeconds(slot * PLANNED_ALERT_MS), end: toSeconds((slot + 1) * PLANNED_ALERT_MS) },
  ];
  const route = seededPick(ROUTES, 'works', slot);
  const [near, far] = route.stations.slice(-3);
  const station = seededPick(seededPick(ROUTES, 'lift', slot).stations.slice(1), 'lift at', slot);
  return [
    alertEntity(
      `works-${slot}`,
      `${route.name}: track work between ${near!.name} and ${far!.name}`,
      'Trains may board from the opposite platform. Listen for announcements and allow 5 more minutes.',
      { activePeriod, informedEntity: [{ routeId: route.id }] },
    ),
    alertEntity(
      `elevator-${slot}`,
      `The elevator at ${station.name} is out of service`,
      'For step-free access, use the ramp at the north end of the platform.',
      { activePeriod, informedEntity: [{ stopId: station.id }] },
    ),
  ];
}

function disruptionAlerts(run: SimulatedRun, now: number): FeedEntity[] {
  const { planned, stops, cancelled } = run;
  const { number, serviceDate, destination, routeId, stopTimes } = planned;
  const next = stops.find(({ plan, departure }) => plan && departure > now);
  if (!next || stopTimes[0]!.departure > now + 45 * MINUTE) return [];
  const lateMin = Math.floor((next.departure - next.plan!.departure) / MINUTE);
  if (!cancelled && lateMin < NOTABLE_DELAY_MIN) return [];
  return [
    alertEntity(
      `trouble-${serviceDate}-${number}`,
      `Train ${number} to ${destination} is ${cancelled ? 'cancelled' : `about ${lateMin} minutes late`}`,
      `The cause is ${seededPick(CAUSES, 'cause', number, serviceDate)}.`,
      { informedEntity: [{ routeId, trip: tripDescriptorOf(run) }] },
    ),
  ];
}

export function alertEntities(runs: SimulatedRun[], now: number): FeedEntity[] {
  return [...runs.flatMap((run) => disruptionAlerts(run, now)), ...plannedAlerts(now)];
}
