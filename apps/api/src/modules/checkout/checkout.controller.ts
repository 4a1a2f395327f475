import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import {
  checkoutPrefill,
  checkoutReply,
  orderRequest,
  type CheckoutReply,
} from '@rail/shared/schemas/checkout';
import { ticketsReply, type TicketsReply } from '@rail/shared/schemas/tickets';
import { createZodDto } from 'nestjs-zod';
import { ApiReply } from '../../common/http/api-reply';
import type { Rider } from '../accounts/accounts.service';
import { CurrentRider, SignedIn } from '../accounts/signed-in';
import { CheckoutService } from './checkout.service';

class OpenOrderBody extends createZodDto(orderRequest.extend(checkoutPrefill.shape)) {}
class OrderBody extends createZodDto(orderRequest) {}

@Controller('v1/checkout')
@SignedIn()
export class CheckoutController {
  constructor(private readonly checkout: CheckoutService) {}

  @Post()
  @HttpCode(200)
  @ApiReply('Open an order at the operator’s checkout', checkoutReply)
  open(
    @CurrentRider() rider: Rider,
    @Body() { orderId, ...prefill }: OpenOrderBody,
  ): Promise<CheckoutReply> {
    return this.checkout.open(rider, orderId, prefill);
  }

  @Post('finalize')
  @HttpCode(200)
  @ApiReply('Import a paid order’s tickets. Safe to repeat', ticketsReply)
  async finalize(@CurrentRider() rider: Rider, @Body() body: OrderBody): Promise<TicketsReply> {
    return { tickets: await this.checkout.finalize(rider, body.orderId) };
  }
}
