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
} from '@rail/shared/schemas/tickets';
import { createZodDto } from 'nestjs-zod';
import { ApiReply } from '../../common/http/api-reply';
import type { Rider } from '../accounts/accounts.service';
import { CurrentRider, SignedIn } from '../accounts/signed-in';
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
  @ApiReply('The account’s tickets, as the office has them now', ticketListReply)
  @ApiQuery({ name: 'partial', type: Boolean, required: false })
  list(@CurrentRider() rider: Rider, @Query('partial') partial?: string): Promise<TicketListReply> {
    return this.tickets.list(rider.accountId, partial === 'true');
  }

  @Get('import')
  @ApiReply('Import every ticket bought with the account’s e-mail address', ticketsReply)
  async importPurchases(@CurrentRider() rider: Rider): Promise<TicketsReply> {
    return { tickets: await this.tickets.importPurchases(rider) };
  }

  @Get(':id')
  @ApiReply('One ticket, as the office has it now', ticketReply)
  read(@CurrentRider() rider: Rider, @Param('id') id: string): Promise<TicketReply> {
    return this.tickets.read(rider.accountId, id);
  }

  @Post(':id/activate')
  @HttpCode(200)
  @ApiReply('Activate a ticket. 409 is a definite refusal; 5xx means not known yet', ticketReply)
  activate(
    @CurrentRider() rider: Rider,
    @Param('id') id: string,
    @Body() body: ActivationBody,
  ): Promise<TicketReply> {
    return this.activation.activate(rider.accountId, id, body.deadline);
  }
}
