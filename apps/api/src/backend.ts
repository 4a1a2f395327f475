import 'reflect-metadata';
import { randomUUID } from 'node:crypto';
import { Module } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { SERVER_TIME_HEADER } from '@rail/shared/calls/envelope';
import compression from 'compression';
import { json, type NextFunction, type Request, type RequestHandler, type Response } from 'express';
import helmet from 'helmet';
import { cleanupOpenApiDoc, ZodValidationPipe } from 'nestjs-zod';
import { Clock } from './common/clock';
import { FailureFilter } from './common/http/failure.filter';
import { webBuild } from './common/http/web-build';
import { Log } from './common/log';
import { SurroundingsModule, type Surroundings } from './common/surroundings';
import { ExplainModule } from './modules/explain/explain.module';
import { TicketingModule } from './modules/ticketing.module';
import { TrackingModule } from './modules/tracking.module';

@Module({ imports: [TrackingModule, TicketingModule, ExplainModule] })
class BackendModule {}

interface BackendOptions extends Surroundings {
  /** Further routes on the same port. They parse their own bodies. */
  routes?: RequestHandler;
}

/** Builds the backend. It starts its work, and answers, once `listen` is called. */
export async function createBackend(options: BackendOptions): Promise<NestExpressApplication> {
  const { settings, routes } = options;
  const app = await NestFactory.create<NestExpressApplication>(
    { module: BackendModule, imports: [SurroundingsModule.of(options)] },
    { logger: false, bodyParser: false, abortOnError: false, forceCloseConnections: true },
  );
  const clock = app.get(Clock);

  app.set('trust proxy', settings.TRUST_PROXY_HOPS);
  app.use(
    helmet({
      contentSecurityPolicy: {
        directives: { scriptSrc: ["'self'", "'wasm-unsafe-eval'"], upgradeInsecureRequests: null },
      },
    }),
    compression(),
    (_request: Request, response: Response, next: NextFunction) => {
      response.set({
        'x-request-id': randomUUID(),
        [SERVER_TIME_HEADER]: new Date(clock.now()).toISOString(),
        // Public reads opt in to caching.
        'cache-control': 'no-store',
      });
      next();
    },
  );
  if (routes) app.use(routes);
  if (settings.WEB_DIR) app.use(webBuild(settings.WEB_DIR));
  app.use('/v1/explain', json({ limit: '48kb' }));
  app.useBodyParser('json', { limit: '2100kb' });
  app.useGlobalPipes(new ZodValidationPipe());
  app.useGlobalFilters(new FailureFilter(app.get(Log)));

  const about = new DocumentBuilder().setTitle('Rail Ticket Departures').addBearerAuth().build();
  SwaggerModule.setup(
    'v1',
    app,
    () => cleanupOpenApiDoc(SwaggerModule.createDocument(app, about)),
    {
      ui: false,
      raw: ['json'],
      jsonDocumentUrl: 'v1/openapi.json',
    },
  );
  return app;
}
