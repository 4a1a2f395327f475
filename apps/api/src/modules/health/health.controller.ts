import { Controller, Get } from '@nestjs/common';
import { freshness } from '@rail/shared/schemas/departures';
import { z } from 'zod';
import { Clock } from '../../common/clock';
import { HttpError } from '../../common/http/http-error';
import { ApiReply } from '../../common/http/api-reply';
import { feedState } from '../../domain/runs/freshness';
import { ClusterService, CLUSTER_ROLES } from '../cluster/cluster.service';
import { HistoryService } from '../history/history.service';
import { LiveService } from '../live/live.service';
import { Poller } from '../live/poller';
import { TimetableService } from '../timetable/timetable.service';

const healthReply = z.object({
  role: z.enum(CLUSTER_ROLES),
  /** True while PostgreSQL cannot be reached to publish or to follow. */
  cutOff: z.boolean(),
  timetable: z.object({ edition: z.string(), lastDate: z.string() }).nullable(),
  /** Why the last check of the source brought no usable edition. */
  timetableProblem: z.string().nullable(),
  /** The bad rows, by file and line, and the routes that the edition in use leaves out. */
  timetableWarnings: z.array(z.string()),
  feed: freshness.shape.feed,
  feedAgeSeconds: z.number().nullable(),
  failedPolls: z.number(),
  /** Each GTFS-Realtime feed, in the order of the settings, named by the last part of its path. */
  feeds: z.array(
    z.object({
      name: z.string(),
      ageSeconds: z.number().nullable(),
      problem: z.string().nullable(),
    }),
  ),
  /** Of the last poll's current trains, the share found in the timetable. */
  matchedShare: z.number().nullable(),
  trains: z.record(z.string(), z.number()),
  /** Runs that wait to be written. It grows while the database is down. */
  unsavedRuns: z.number(),
});

const readyReply = z.object({ ready: z.literal(true) });

@Controller()
export class HealthController {
  constructor(
    private readonly cluster: ClusterService,
    private readonly live: LiveService,
    private readonly poller: Poller,
    private readonly history: HistoryService,
    private readonly timetables: TimetableService,
    private readonly clock: Clock,
  ) {}

  @Get('health')
  @ApiReply('The process is up: its role, the feed’s age and how well it matches', healthReply)
  health(): z.infer<typeof healthReply> {
    const { timetable, feedAt = null, tally } = this.live.snapshot ?? {};
    const now = this.clock.now();
    const current = tally ? tally.matched + tally.added + tally.unmatched : 0;
    return {
      role: this.cluster.role,
      cutOff: this.cluster.cutOff,
      timetable: timetable ? { edition: timetable.edition, lastDate: timetable.lastDate } : null,
      timetableProblem: this.timetables.health.problem,
      timetableWarnings: this.timetables.health.warnings,
      feed: feedState(feedAt, now),
      feedAgeSeconds: feedAt === null ? null : Math.max(0, Math.round((now - feedAt) / 1000)),
      failedPolls: this.poller.failures,
      feeds: this.poller.feeds,
      matchedShare: current > 0 ? tally!.matched / current : null,
      trains: { ...tally },
      unsavedRuns: this.history.unsavedRuns,
    };
  }

  @Get('ready')
  @ApiReply('The timetable is loaded and the first poll has ended', readyReply)
  ready(): z.infer<typeof readyReply> {
    if (this.cluster.leaving) throw new HttpError(503, 'not_ready', 'The server is shutting down.');
    if (this.poller.hasPolled && this.history.loaded) return { ready: true };
    const waitingFor = this.live.snapshot
      ? 'The first poll has not ended'
      : 'No timetable is loaded';
    throw new HttpError(503, 'not_ready', `${waitingFor} yet.`);
  }
}
