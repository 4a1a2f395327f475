import { Controller, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { ticketingReply, type TicketingReply } from '@rail/shared/schemas/tickets';
import { Clock } from '../common/clock';
import { ApiReply } from '../common/http/api-reply';
import { clockChangesAfter } from '../domain/tickets/clock-changes';
import { isoInZone } from '../domain/timetable/time-zone';
import { OfficeClient } from './office/office-client';
import { PassesService } from './passes/passes.service';
import { TimetableService } from './timetable/timetable.service';

@Controller('v1/ticketing')
export class TicketingController {
  constructor(
    private readonly office: OfficeClient,
    private readonly passes: PassesService,
    private readonly timetable: TimetableService,
    private readonly clock: Clock,
  ) {}

  @Get()
  @ApiReply('Whether this server has tickets and Wallet passes', ticketingReply)
  @ApiOperation({ operationId: 'TicketingController_offered' })
  getCapabilities(): TicketingReply {
    const zone = this.timetable.current?.timeZone;
    const now = this.clock.now();
    return {
      connected: this.office.connected,
      wallet: this.passes.available,
      localTime: zone ? isoInZone(now, zone) : null,
      clockChanges: zone ? clockChangesAfter(now, zone) : [],
    };
  }
}
