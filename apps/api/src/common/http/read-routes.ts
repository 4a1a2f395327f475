import { MetadataScanner, type DiscoveryService } from '@nestjs/core';
import { PUBLIC_READ, type PublicReadRoute } from './public-read';
import { HttpError } from './http-error';

type Parameters = Record<string, string>;

export interface ReadRoute extends PublicReadRoute {
  pattern: RegExp;
  handler: (parameters: Parameters) => object;
}

/** The path is matched as Express would: in any case, with or without a host or a last slash. */
export function readRoute(route: PublicReadRoute, handler: ReadRoute['handler']): ReadRoute {
  const source = route.path.replace(/:(\w+)/g, '(?<$1>[^/?#]+)');
  return {
    ...route,
    pattern: new RegExp(`^(?:https?://[^/]+)?${source}/?(?:[?#]|$)`, 'i'),
    handler,
  };
}

/** Every handler marked `@PublicRead`. */
export function findReadRoutes(discovery: DiscoveryService): ReadRoute[] {
  return discovery.getControllers().flatMap(({ instance }) =>
    new MetadataScanner().getAllMethodNames(Object.getPrototypeOf(instance)).flatMap((name) => {
      const route: PublicReadRoute | undefined = Reflect.getMetadata(PUBLIC_READ, instance[name]);
      return route ? readRoute(route, instance[name].bind(instance)) : [];
    }),
  );
}

/** A blank query parameter counts as absent. */
export function parametersOf(route: ReadRoute, url: string): Parameters {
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
