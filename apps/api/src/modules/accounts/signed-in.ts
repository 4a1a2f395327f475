import {
  applyDecorators,
  createParamDecorator,
  Injectable,
  UseGuards,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { ApiBearerAuth } from '@nestjs/swagger';
import type { Request } from 'express';
import { HttpError } from '../../common/http/http-error';
import { AccountsService, type Rider } from './accounts.service';

type RiderRequest = Request & { rider?: Rider };

@Injectable()
class SessionGuard implements CanActivate {
  constructor(private readonly accounts: AccountsService) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<RiderRequest>();
    const token = /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
    request.rider = token ? await this.accounts.findRiderByToken(token) : undefined;
    if (!request.rider) throw new HttpError(401, 'signed_out', 'Sign in to continue.');
    return true;
  }
}

/** Lets only a signed-in rider through. */
export const SignedIn = (): ClassDecorator & MethodDecorator =>
  applyDecorators(UseGuards(SessionGuard), ApiBearerAuth());

/** The rider that `SignedIn` let through. */
export const CurrentRider = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<RiderRequest>().rider,
);
