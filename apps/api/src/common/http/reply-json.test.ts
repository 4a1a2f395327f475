import { withCachedJson } from '../../domain/cached-json';
import fc from 'fast-check';
import { stringifyReply } from './reply-json';

test('a reply reads as JSON.stringify would write it, with shared rows or without', () => {
  const row = fc.dictionary(fc.string(), fc.jsonValue({ maxDepth: 1 }));
  const rows = fc.array(fc.oneof(row, row.map(withCachedJson), fc.jsonValue({ maxDepth: 0 })));
  const reply = fc.record({
    rows,
    later: rows,
    connections: fc.array(rows.map((legs) => ({ id: 'a', legs }))),
    other: fc.option(fc.jsonValue(), { nil: undefined }),
  });
  fc.assert(
    fc.property(reply, (data) => {
      expect([stringifyReply(data), stringifyReply(data)]).toEqual(
        Array(2).fill(JSON.stringify({ data })),
      );
    }),
    { seed: 1 },
  );
});
