import { z } from 'zod';
import { storedFormat } from './storedFormat';

const format = storedFormat(z.string())
  .next(z.object({ name: z.string() }), (name) => ({ name }))
  .next(z.object({ name: z.string(), count: z.number() }), (older) => ({ ...older, count: 1 }));

test('a record of any earlier version is upgraded step by step', () => {
  expect(format.version).toBe(3);
  expect(format.parse('Alder', 1)).toEqual({ name: 'Alder', count: 1 });
  expect(format.parse({ name: 'Alder' }, 2)).toEqual({ name: 'Alder', count: 1 });
  expect(format.parse({ name: 'Alder', count: 7 }, 3)).toEqual({ name: 'Alder', count: 7 });
});

test('a record is checked against its own version, and a later version is refused', () => {
  expect(() => format.parse({ name: 'Alder' }, 1)).toThrow();
  expect(() => format.parse({ name: 'Alder', count: 7 }, 4)).toThrow('version 4');
});
