import 'reflect-metadata';
import { NestFactory, Reflector } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import compression from 'compression';
import type { RequestHandler } from 'express';
import { cleanupOpenApiDoc, ZodValidationPipe } from 'nestjs-zod';
import { AppModule } from './app.module';
import { Clock } from './common/clock';
import { ErrorFilter } from './common/http/error.filter';
import { JsonBodyInterceptor } from './common/http/json-body.interceptor';
import { publicReadRouter } from './common/http/public-read-router';
import { findReadRoutes } from './common/http/read-routes';
import { ReplyCache } from './common/http/reply-cache';
import { serveWebBuild } from './common/http/web-build';
import { Log } from './common/log';
import { InfraModule, type InfraOptions } from './common/infra.module';
import { servePages } from './pages/pages';

interface BackendOptions extends InfraOptions {
  /** Further routes on the same port. They parse their own bodies. */
  routes?: RequestHandler;
}

/** Builds the backend. It starts its work, and answers, once `listen` is called. */
export async function createBackend(options: BackendOptions): Promise<NestExpressApplication> {
  const { settings, routes } = options;
  const app = await NestFactory.create<NestExpressApplication>(
    { module: AppModule, imports: [InfraModule.forRoot(options)] },
    { logger: false, bodyParser: false, abortOnError: false, forceCloseConnections: true },
  );
  const server = app.getHttpServer();
  const router = publicReadRouter(
    {
      routes: findReadRoutes(app),
      cache: app.get(ReplyCache),
      clock: app.get(Clock),
      log: app.get(Log),
      settings,
    },
    app.getHttpAdapter().getInstance(),
  );
  server.removeAllListeners('request').on('request', router);
  // Longer than a proxy keeps an idle connection, so that it never reuses one that is closing.
  server.keepAliveTimeout = 65_000;

  app.set('trust proxy', settings.TRUST_PROXY_HOPS).disable('x-powered-by').use(compression());
  if (routes) app.use(routes);
  app.use(servePages(settings.SUPPORT_EMAIL));
  if (settings.WEB_DIR) app.use(serveWebBuild(settings.WEB_DIR));
  app.useGlobalInterceptors(new JsonBodyInterceptor(app.get(Reflector), settings));
  app.useGlobalPipes(new ZodValidationPipe());
  app.useGlobalFilters(new ErrorFilter(app.get(Log)));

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
