import { json, Router } from 'express';
import { z } from 'zod';
import { failures } from '../office/failures';
import { examplesAmong } from './examples';
import { MINUTE, type Orders } from './journey';
import type { Simulation } from './simulation';

const MOST_DELAY_MIN = 180;
const MOST_CLOCK_MIN = 35 * 24 * 60;

const run = z.object({ tripId: z.string() });
const call = run.extend({ stationId: z.string() });

/** The railway's test controls. Each has taken effect on the boards by the time it answers. */
export function railwayControls(simulation: Simulation): Router {
  const router = Router();
  const { clock } = simulation;
  const state = (): object => ({
    now: new Date(clock.now()).toISOString(),
    feedUp: simulation.feedUp,
  });

  function control<T>(name: string, schema: z.ZodType<T>, act: (body: T) => unknown): void {
    router.post(`/stand-in/${name}`, json(), async (request, response) => {
      act(schema.parse(request.body));
      await simulation.publish();
      response.json({ data: state() });
    });
  }

  const on = ({ tripId, stationId }: { tripId: string; stationId?: string }): Orders =>
    simulation.railway.ordersOn(tripId, clock.now(), stationId);

  control('tracks', call.extend({ track: z.string().trim().min(1).max(8) }), (body) => {
    (on(body).tracks ??= {})[body.stationId] = body.track;
  });
  control('skips', call.extend({ skipped: z.boolean().default(true) }), (body) => {
    (on(body).skips ??= {})[body.stationId] = body.skipped;
  });
  control('delays', run.extend({ minutes: z.number().min(0).max(MOST_DELAY_MIN) }), (body) => {
    on(body).delay = { ms: body.minutes * MINUTE, since: clock.now() };
  });
  control('cancellations', run.extend({ cancelled: z.boolean().default(true) }), (body) => {
    on(body).cancelled = body.cancelled;
  });
  control('feed', z.object({ up: z.boolean() }), ({ up }) => (simulation.feedUp = up));
  control('clock', z.object({ minutes: z.number().min(0).max(MOST_CLOCK_MIN) }), ({ minutes }) =>
    simulation.skipAhead(minutes * MINUTE),
  );

  router.get('/stand-in/examples', (_request, response) => {
    const now = clock.now();
    const examples = examplesAmong(simulation.railway.journeysAt(now), now);
    response.json({ data: { ...examples, ...state() } });
  });
  return router.use(failures);
}
