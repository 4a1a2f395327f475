import { Body, Controller, Get, HttpCode, Param, Post, Query } from '@nestjs/common';
import { ApiQuery } from '@nestjs/swagger';
import {
  activationRequest,
  ticketListReply,
  ticketReply,
  ticketsReply,
  type TicketListReply,
  type TicketReply,
  type TicketsReply,
} from '@rail/shared/calls/tickets';
import { createZodDto } from 'nestjs-zod';
import { Replies } from '../../common/http/replies';
import type { Rider } from '../accounts/accounts.service';
import { Caller, SignedIn } from '../accounts/signed-in';
import { ActivationService } from './activation.service';
import { TicketsService } from './tickets.service';

class ActivationBody extends createZodDto(activationRequest.default({})) {}

@Controller('v1/tickets')
@SignedIn()
export class TicketsController {
  constructor(
    private readonly tickets: TicketsService,
    private readonly activation: ActivationService,
  ) {}

  @Get()
  @Replies('The account’s tickets, as the office has them now', ticketListReply)
  @ApiQuery({ name: 'partial', type: Boolean, required: false })
  list(@Caller() rider: Rider, @Query('partial') partial?: string): Promise<TicketListReply> {
    return this.tickets.list(rider.accountId, partial === 'true');
  }

  @Get('import')
  @Replies('Import every ticket bought with the account’s e-mail address', ticketsReply)
  async importPurchases(@Caller() rider: Rider): Promise<TicketsReply> {
    return { tickets: await this.tickets.importPurchases(rider) };
  }

  @Get(':id')
  @Replies('One ticket, as the office has it now', ticketReply)
  read(@Caller() rider: Rider, @Param('id') id: string): Promise<TicketReply> {
    return this.tickets.read(rider.accountId, id);
  }

  @Post(':id/activate')
  @HttpCode(200)
  @Replies('Activate a ticket. 409 is a definite refusal; 5xx means not known yet', ticketReply)
  activate(
    @Caller() rider: Rider,
    @Param('id') id: string,
    @Body() body: ActivationBody,
  ): Promise<TicketReply> {
    return this.activation.activate(rider.accountId, id, body.deadline);
  }
}
