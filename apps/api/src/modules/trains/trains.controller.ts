import { Controller } from '@nestjs/common';
import { tripShapeReply, type TripShapeReply } from '@rail/shared/calls/stations';
import { trainsReply, tripReply, type TrainsReply, type TripReply } from '@rail/shared/calls/trips';
import { PublicRead } from '../../common/http/public-read';
import { Refusal } from '../../common/http/refusal';
import type { Moment } from '../../domain/boards/moment';
import { activeTrains, trip } from '../../domain/boards/trips';
import { runPath } from '../../domain/position/paths';
import type { Run } from '../../domain/runs/run';
import { LiveService } from '../live/live.service';
import { Poller } from '../live/poller';

function runOf(moment: Moment, tripId: string): Run {
  const run = moment.findRun(tripId);
  if (!run) throw new Refusal(404, 'unknown_trip', 'There is no such train.');
  return run;
}

@Controller()
export class TrainsController {
  constructor(
    private readonly live: LiveService,
    private readonly poller: Poller,
  ) {}

  @PublicRead('/v1/trips/:tripId', 'One train on one day: stops, position and hints', tripReply)
  trip({ tripId }: { tripId: string }): TripReply {
    const moment = this.live.moment();
    return trip(moment, runOf(moment, tripId), this.poller.hasSource);
  }

  @PublicRead('/v1/trips/:tripId/shape', 'A train’s way, simplified for a map', tripShapeReply)
  shape({ tripId }: { tripId: string }): TripShapeReply {
    const moment = this.live.moment();
    return { points: runPath(moment.timetable, runOf(moment, tripId)) };
  }

  @PublicRead('/v1/trains', 'Every train under way', trainsReply)
  trains(): TrainsReply {
    return activeTrains(this.live.moment(), this.poller.hasSource);
  }
}
