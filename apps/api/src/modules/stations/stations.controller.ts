import { Controller, Inject } from '@nestjs/common';
import { shapesReply, stationsReply } from '@rail/shared/calls/stations';
import type { ShapesReply, StationsReply } from '@rail/shared/calls/stations';
import { Clock } from '../../common/clock';
import { PublicRead } from '../../common/http/public-read';
import { DEMO } from '../../common/surroundings';
import { perObject } from '../../domain/per-object';
import { railwayPaths } from '../../domain/position/paths';
import type { Timetable } from '../../domain/timetable/timetable';
import { localDate } from '../../domain/timetable/zone';
import { Poller } from '../live/poller';
import { TimetableService } from '../timetable/timetable.service';

@Controller()
export class StationsController {
  private readonly pathsOf = perObject((timetable: Timetable) =>
    railwayPaths(timetable, localDate(this.clock.now(), timetable.timeZone)),
  );

  constructor(
    private readonly timetables: TimetableService,
    private readonly poller: Poller,
    private readonly clock: Clock,
    @Inject(DEMO) private readonly demo: boolean,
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

  @PublicRead('/v1/shapes', 'The whole railway, simplified for a map', shapesReply)
  shapes(): ShapesReply {
    return { shapes: this.pathsOf(this.timetables.require()) };
  }
}
