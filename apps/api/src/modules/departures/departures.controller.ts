import { Controller } from '@nestjs/common';
import { boardReply, dayTimetableReply, departedReply } from '@rail/shared/calls/departures';
import type { BoardReply, DayTimetableReply, DepartedReply } from '@rail/shared/calls/departures';
import { calendarDate } from '@rail/shared/calls/envelope';
import type { Station } from '@rail/shared/calls/stations';
import { PublicRead } from '../../common/http/public-read';
import { Refusal } from '../../common/http/refusal';
import { board, dayTimetable, recentlyDeparted, type Journey } from '../../domain/boards/boards';
import type { Moment } from '../../domain/boards/moment';
import { stationsOf } from '../../domain/runs/stations';
import { LiveService } from '../live/live.service';

interface Asked {
  id: string;
  to?: string;
  date?: string;
}

function stationOf({ timetable }: Moment, id: string, role = 'station'): Station {
  const station = stationsOf(timetable).get(id);
  if (!station) throw new Refusal(404, 'unknown_station', `There is no such ${role}.`);
  return station;
}

function journeyOf(moment: Moment, { id, to }: Asked): Journey {
  const from = stationOf(moment, id);
  return { from, to: to === undefined ? undefined : stationOf(moment, to, '"to" station') };
}

@Controller()
export class DeparturesController {
  constructor(private readonly live: LiveService) {}

  @PublicRead('/v1/stations/:id/departures', 'The next trains at a station', boardReply, ['to'])
  departures(asked: Asked): BoardReply {
    const moment = this.live.moment();
    return board(moment, journeyOf(moment, asked));
  }

  @PublicRead('/v1/stations/:id/departed', 'The trains of the last hour', departedReply)
  departed({ id }: Asked): DepartedReply {
    const moment = this.live.moment();
    return recentlyDeparted(moment, stationOf(moment, id));
  }

  @PublicRead('/v1/stations/:id/timetable', 'One day’s timetable', dayTimetableReply, [
    'date',
    'to',
  ])
  timetable(asked: Asked): DayTimetableReply {
    const { date } = asked;
    if (date !== undefined && !(date.startsWith('20') && calendarDate.safeParse(date).success)) {
      throw new Refusal(400, 'invalid_request', 'date: Give a day of this century as YYYY-MM-DD.');
    }
    const moment = this.live.moment();
    return dayTimetable(moment, journeyOf(moment, asked), date);
  }
}
