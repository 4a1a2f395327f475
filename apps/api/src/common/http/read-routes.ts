import type { INestApplication } from '@nestjs/common';
import {
  EXCEPTION_FILTERS_METADATA,
  GUARDS_METADATA,
  INTERCEPTORS_METADATA,
  PIPES_METADATA,
  ROUTE_ARGS_METADATA,
} from '@nestjs/common/constants';
import { ApplicationConfig, DiscoveryService, MetadataScanner } from '@nestjs/core';
import { PUBLIC_READ, type PublicReadMetadata } from './public-read';
import { HttpError } from './http-error';

type Parameters = Record<string, string>;

export interface ReadRoute extends PublicReadMetadata {
  pattern: RegExp;
  handler: (parameters: Parameters) => object;
}

/** The path is matched as Express would: in any case, with or without a host or a last slash. */
export function readRoute(route: PublicReadMetadata, handler: ReadRoute['handler']): ReadRoute {
  const source = route.path.replace(/:(\w+)/g, '(?<$1>[^/?#]+)');
  return {
    ...route,
    pattern: new RegExp(`^(?:https?://[^/]+)?${source}/?(?:[?#]|$)`, 'i'),
    handler,
  };
}

type Controller = Record<string, ReadRoute['handler']>;

/** What a handler asks of NestJS, which never sees a public read. */
function nestFeaturesOf(controller: Controller, name: string, config: ApplicationConfig): string[] {
  const handler = controller[name]!;
  const count = (key: string): number =>
    [handler, controller.constructor].flatMap((target) => Reflect.getMetadata(key, target) ?? [])
      .length;
  const features = {
    'a guard': count(GUARDS_METADATA) + config.getGlobalGuards().length > 0,
    'a pipe': count(PIPES_METADATA) > 0,
    'a parameter decorator': Reflect.hasMetadata(ROUTE_ARGS_METADATA, controller.constructor, name),
    // `PublicRead` adds one itself, for the envelope that the router also writes.
    'an interceptor': count(INTERCEPTORS_METADATA) > 1,
    'an exception filter': count(EXCEPTION_FILTERS_METADATA) > 0,
    'an async handler':
      handler.constructor.name === 'AsyncFunction' ||
      Reflect.getMetadata('design:returntype', controller, name) === Promise,
  };
  return Object.entries(features).flatMap(([feature, used]) => (used ? feature : []));
}

/** Every handler marked `@PublicRead`. Throws for one that relies on a part of NestJS. */
export function findReadRoutes(app: INestApplication): ReadRoute[] {
  return app
    .get(DiscoveryService)
    .getControllers()
    .flatMap(({ instance }) =>
      new MetadataScanner().getAllMethodNames(Object.getPrototypeOf(instance)).flatMap((name) => {
        const route: PublicReadMetadata | undefined = Reflect.getMetadata(
          PUBLIC_READ,
          instance[name],
        );
        if (!route) return [];
        const features = nestFeaturesOf(instance, name, app.get(ApplicationConfig));
        if (features.length === 0) return readRoute(route, instance[name].bind(instance));
        throw new Error(
          `${instance.constructor.name}.${name} has ${features.join(' and ')}, but a @PublicRead route bypasses NestJS. Remove that, or use @Get.`,
        );
      }),
    );
}

/** A blank query parameter counts as absent. */
export function parseRouteParameters(route: ReadRoute, url: string): Parameters {
  const match = route.pattern.exec(url)!;
  const query = new URLSearchParams(url.slice(match[0].length));
  const parameters: Parameters = {};
  for (const name of route.query) {
    const value = query.get(name)?.trim();
    if (value) parameters[name] = value;
  }
  try {
    for (const name in match.groups) parameters[name] = decodeURIComponent(match.groups[name]!);
  } catch {
    throw new HttpError(400, 'invalid_request', 'The address has a broken percent escape.');
  }
  return parameters;
}
