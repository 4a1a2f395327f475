import { Controller } from '@nestjs/common';
import { boardReply, dayTimetableReply, departedReply } from '@rail/shared/schemas/departures';
import type { BoardReply, DayTimetableReply, DepartedReply } from '@rail/shared/schemas/departures';
import { PublicRead } from '../../common/http/public-read';
import { buildBoard, buildRecentlyDeparted } from '../../domain/boards/boards';
import { buildDayTimetable } from '../../domain/boards/day-timetable';
import { LiveService } from '../live/live.service';
import { validateDateParam, requireStation, toBoardQuery } from './board-query';

interface BoardParams {
  id: string;
  to?: string;
  date?: string;
}

@Controller()
export class DeparturesController {
  constructor(private readonly live: LiveService) {}

  @PublicRead('/v1/stations/:id/departures', 'The next trains at a station', boardReply, ['to'])
  departures(params: BoardParams): BoardReply {
    const context = this.live.boardContext();
    return buildBoard(context, toBoardQuery(context, params));
  }

  @PublicRead('/v1/stations/:id/departed', 'The trains of the last hour', departedReply)
  departed({ id }: BoardParams): DepartedReply {
    const context = this.live.boardContext();
    return buildRecentlyDeparted(context, requireStation(context, id));
  }

  @PublicRead('/v1/stations/:id/timetable', 'One day’s timetable', dayTimetableReply, [
    'date',
    'to',
  ])
  timetable(params: BoardParams): DayTimetableReply {
    const date = validateDateParam(params.date);
    const context = this.live.boardContext();
    return buildDayTimetable(context, toBoardQuery(context, params), date);
  }
}
