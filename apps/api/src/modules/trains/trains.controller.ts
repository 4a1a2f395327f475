import { Controller } from '@nestjs/common';
import { tripShapeReply, type TripShapeReply } from '@rail/shared/schemas/stations';
import {
  trainsReply,
  tripReply,
  type TrainsReply,
  type TripReply,
} from '@rail/shared/schemas/trips';
import { PublicRead } from '../../common/http/public-read';
import { HttpError } from '../../common/http/http-error';
import type { BoardContext } from '../../domain/boards/board-context';
import { buildActiveTrains, buildTrip } from '../../domain/boards/trips';
import { runPath } from '../../domain/position/paths';
import type { Run } from '../../domain/runs/run';
import { LiveService } from '../live/live.service';
import { Poller } from '../live/poller';

function requireRun(context: BoardContext, tripId: string): Run {
  const run = context.findRun(tripId);
  if (!run) throw new HttpError(404, 'unknown_trip', 'There is no such train.');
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
    const context = this.live.boardContext();
    return buildTrip(context, requireRun(context, tripId), this.poller.hasSource);
  }

  @PublicRead('/v1/trips/:tripId/shape', 'A train’s way, simplified for a map', tripShapeReply)
  shape({ tripId }: { tripId: string }): TripShapeReply {
    const context = this.live.boardContext();
    return { points: runPath(context.timetable, requireRun(context, tripId)) };
  }

  @PublicRead('/v1/trains', 'Every train under way', trainsReply)
  trains(): TrainsReply {
    return buildActiveTrains(this.live.boardContext(), this.poller.hasSource);
  }
}
