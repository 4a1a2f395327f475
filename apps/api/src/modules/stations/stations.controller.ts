import { Controller, Inject } from '@nestjs/common';
import { shapesReply, stationsReply, trainSearchReply } from '@rail/shared/schemas/stations';
import type { ShapesReply, StationsReply, TrainSearchReply } from '@rail/shared/schemas/stations';
import { Clock } from '../../common/clock';
import { HttpError } from '../../common/http/http-error';
import { PublicRead } from '../../common/http/public-read';
import { DEMO_MODE } from '../../common/infra.module';
import { networkShapes } from '../../domain/position/paths';
import { localDate } from '../../domain/timetable/time-zone';
import { LiveService } from '../live/live.service';
import { Poller } from '../live/poller';
import { TimetableService } from '../timetable/timetable.service';
import { searchTrains } from './search-trains';

@Controller()
export class StationsController {
  constructor(
    private readonly timetables: TimetableService,
    private readonly live: LiveService,
    private readonly poller: Poller,
    private readonly clock: Clock,
    @Inject(DEMO_MODE) private readonly demo: boolean,
  ) {}

  @PublicRead('/v1/stations', 'The stations, the lines and the operator', stationsReply)
  stations(): StationsReply {
    const { stations, lines, agencyName: name, lastDate } = this.timetables.require();
    const operator = {
      name,
      demo: this.demo,
      live: this.poller.hasSource,
      timetableEnds: lastDate,
    };
    return { stations: [...stations], lines: [...lines], operator };
  }

  @PublicRead('/v1/train-search', 'The next run of a train number', trainSearchReply, ['number'])
  trainSearch({ number }: { number?: string }): TrainSearchReply {
    if (!number) throw new HttpError(400, 'invalid_request', 'number: Give a train’s number.');
    const context = this.live.boardContext();
    return { trains: searchTrains(context, number, context.now) };
  }

  @PublicRead('/v1/shapes', 'The whole railway, simplified for a map', shapesReply)
  shapes(): ShapesReply {
    const timetable = this.timetables.require();
    return { shapes: networkShapes(timetable, localDate(this.clock.now(), timetable.timeZone)) };
  }
}
