import { finished } from 'node:stream';
import type { CallHandler, ExecutionContext, NestInterceptor } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request, Response } from 'express';
import type { Observable } from 'rxjs';
import type { Settings } from '../settings/settings';
import { HttpError } from './http-error';
import { parseJsonBody } from './parse-json-body';
import { clientIpKey } from './rate-limit';

const DEFAULT_LIMIT_KB = 48;
/** What the bodies of one limit may hold at once, each counted at that limit. */
const IN_FLIGHT_KB = { total: 65_536, perClient: 8192 };

/** Lets a handler take a larger body. */
export const BodyLimitKb = Reflector.createDecorator<number>();

/**
 * Reads JSON bodies. Interceptors run after guards, so a caller who is not signed in is refused
 * before a byte is held. Each limit has its own slots, so backups never keep an activation out.
 */
export class JsonBodyInterceptor implements NestInterceptor {
  private readonly inFlight = new Map<string, number>();

  constructor(
    private readonly reflector: Reflector,
    private readonly settings: Settings,
  ) {}

  async intercept(context: ExecutionContext, next: CallHandler): Promise<Observable<unknown>> {
    const [request, response] = context.getArgs<[Request, Response]>();
    if (request.is('json')) {
      const limitKb = this.reflector.get(BodyLimitKb, context.getHandler()) ?? DEFAULT_LIMIT_KB;
      const client = clientIpKey(request, this.settings.TRUST_PROXY_HOPS);
      this.holdSlot(`${limitKb} ${client}`, IN_FLIGHT_KB.perClient / limitKb, response);
      this.holdSlot(`${limitKb}`, IN_FLIGHT_KB.total / limitKb, response);
      await parseJsonBody(request, response, limitKb, this.settings.BODY_TIMEOUT_SECONDS);
    }
    return next.handle();
  }

  /** Takes a slot until the response has ended. */
  private holdSlot(key: string, slots: number, response: Response): void {
    const taken = this.inFlight.get(key) ?? 0;
    if (taken >= slots)
      throw new HttpError(
        429,
        'too_many_requests',
        'Too many uploads at once. Try again in a minute.',
      );
    this.inFlight.set(key, taken + 1);
    // Unlike the `close` event, this also calls back for a caller who left during the guards.
    finished(response, () => {
      const left = this.inFlight.get(key)! - 1;
      if (left > 0) this.inFlight.set(key, left);
      else this.inFlight.delete(key);
    });
  }
}
