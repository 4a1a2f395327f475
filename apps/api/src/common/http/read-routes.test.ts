import 'reflect-metadata';
import { Controller, Module, Param, UseGuards, UseInterceptors, UsePipes } from '@nestjs/common';
import { APP_GUARD, DiscoveryModule, NestFactory } from '@nestjs/core';
import { z } from 'zod';
import { PublicRead } from './public-read';
import { findReadRoutes } from './read-routes';

const guard = { canActivate: () => false };
const none = () => {};

async function routesWith({ onClass = none, onMethod = none, onParameter = none, providers = [] }) {
  @Controller()
  @onClass
  class ExampleController {
    @PublicRead('/v1/example', 'An example', z.object({}))
    @onMethod
    read(@onParameter parameters) {
      return parameters;
    }
  }
  return routesOf(ExampleController, providers);
}

async function routesOf(controller, providers = []) {
  @Module({ imports: [DiscoveryModule], controllers: [controller], providers })
  class ExampleModule {}
  return findReadRoutes(
    await NestFactory.create(ExampleModule, { logger: false, abortOnError: false }),
  );
}

test('a plain handler becomes a public read', async () => {
  expect(await routesWith({})).toMatchObject([{ path: '/v1/example' }]);
});

test.each([
  ['a guard', { onMethod: UseGuards(guard) }],
  ['a guard', { onClass: UseGuards(guard) }],
  ['a guard', { providers: [{ provide: APP_GUARD, useValue: guard }] }],
  ['a pipe', { onMethod: UsePipes({ transform: String }) }],
  ['a parameter decorator', { onParameter: Param('id') }],
  ['an interceptor', { onMethod: UseInterceptors({ intercept: none }) }],
])('%s on a public read stops the start (%#)', async (feature, parts) => {
  await expect(routesWith(parts)).rejects.toThrow(`ExampleController.read has ${feature}, but`);
});

test('an async handler on a public read stops the start', async () => {
  @Controller()
  class SlowController {
    @PublicRead('/v1/example', 'An example', z.object({}))
    async read() {
      return {};
    }
  }
  await expect(routesOf(SlowController)).rejects.toThrow('has an async handler');
});
