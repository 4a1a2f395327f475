import { ALERT_EFFECT } from '@rail/api/operators/gtfs/realtime-messages';
import { json, Router } from 'express';
import { z } from 'zod';
import { errorHandler } from '../office/error-handler';
import { alertEntity } from './alerts';
import { findConnectionExample, findExampleRuns } from './examples';
import { toSeconds } from './feed';
import { MINUTE, type RunOverrides } from './simulated-run';
import type { Simulation } from './simulation';

const MAX_DELAY_MIN = 180;
const MAX_CLOCK_MIN = 35 * 24 * 60;

const runBody = z.object({ tripId: z.string() });
const stopBody = runBody.extend({ stationId: z.string() });

const flag = z.boolean().default(false);
const skipBody = stopBody.extend({ skipped: z.boolean().default(true), onward: flag });
const feedBody = z.object({ up: z.boolean().default(true), empty: flag, frozen: flag });
const alertBody = z.object({
  text: z.string().trim().min(1).max(500),
  lineId: z.string().optional(),
  stationId: z.string().optional(),
  tripId: z.string().optional(),
  directionId: z.int().min(0).max(1).optional(),
  startsInMinutes: z.number().min(0).max(MAX_CLOCK_MIN).default(0),
  lastsMinutes: z.number().positive().max(MAX_CLOCK_MIN).optional(),
  noService: flag,
});

/** The railway's test controls. Each has taken effect on the boards by the time it answers. */
export function railwayControls(simulation: Simulation): Router {
  const router = Router();
  const { clock } = simulation;
  const state = (): object => ({
    now: new Date(clock.now()).toISOString(),
    feedUp: simulation.feedUp,
  });

  function addControl<T>(name: string, schema: z.ZodType<T>, act: (body: T) => unknown): void {
    router.post(`/stand-in/${name}`, json(), async (request, response) => {
      act(schema.parse(request.body));
      await simulation.publish();
      response.json({ data: state() });
    });
  }

  const overridesFor = ({
    tripId,
    stationId,
  }: {
    tripId: string;
    stationId?: string;
  }): RunOverrides => simulation.railway.overridesFor(tripId, clock.now(), stationId);

  addControl('tracks', stopBody.extend({ track: z.string().trim().min(1).max(8) }), (body) => {
    (overridesFor(body).tracks ??= {})[body.stationId] = body.track;
  });
  addControl('skips', skipBody, ({ tripId, stationId, skipped, onward }) => {
    if (onward) simulation.railway.skipOnward(tripId, clock.now(), stationId, skipped);
    else (overridesFor({ tripId, stationId }).skips ??= {})[stationId] = skipped;
  });
  addControl(
    'delays',
    runBody.extend({ minutes: z.number().min(0).max(MAX_DELAY_MIN) }),
    (body) => {
      overridesFor(body).delay = { ms: body.minutes * MINUTE, since: clock.now() };
    },
  );
  addControl('cancellations', runBody.extend({ cancelled: z.boolean().default(true) }), (body) => {
    overridesFor(body).cancelled = body.cancelled;
  });
  addControl('alerts', alertBody, (body) => {
    const { lineId: routeId, stationId: stopId, tripId, directionId, lastsMinutes } = body;
    const { postedAlerts } = simulation.railway;
    const run =
      tripId === undefined ? undefined : simulation.railway.requireRun(tripId, clock.now());
    const trip = run && { tripId: run.feedTripId, startDate: run.serviceDate.replaceAll('-', '') };
    const start = clock.now() + body.startsInMinutes * MINUTE;
    const end = lastsMinutes && toSeconds(start + lastsMinutes * MINUTE);
    postedAlerts.push(
      alertEntity(`posted-${postedAlerts.length}`, body.text, '', {
        activePeriod: [{ start: toSeconds(start), end }],
        informedEntity: [{ routeId, stopId, directionId, trip }],
        effect: body.noService ? ALERT_EFFECT.noService : undefined,
      }),
    );
  });
  addControl('feed', feedBody, (body) => simulation.setFeed(body));
  addControl('clock', z.object({ minutes: z.number().min(0).max(MAX_CLOCK_MIN) }), ({ minutes }) =>
    simulation.advanceClock(minutes * MINUTE),
  );

  router.get('/stand-in/examples', (_request, response) => {
    const now = clock.now();
    const examples = findExampleRuns(simulation.railway.runsInFeedAt(now), now);
    const connection = findConnectionExample(simulation.railway, now);
    response.json({ data: { ...examples, connection, ...state() } });
  });
  return router.use(errorHandler);
}
