import fc from 'fast-check';
import { writeExplanation } from '../src/domain/explain/write-explanation';
import { startBackend } from './harness';

const stop = (name, scheduled, more) => ({
  name,
  scheduled,
  estimated: null,
  passed: false,
  skipped: false,
  added: false,
  track: null,
  trackPredicted: false,
  highlighted: false,
  ...more,
});

const facts = {
  destination: 'Eastgate',
  status: 'Late',
  delayMin: 7,
  feed: 'Live',
  stops: [
    stop('Alder', '08:00', { passed: true }),
    stop('Birch', '08:10', { estimated: '08:17' }),
    stop('Cedar', '08:20', {
      estimated: '08:27',
      highlighted: true,
      track: '3',
      trackPredicted: true,
    }),
    stop('Damson', '08:30', { skipped: true }),
    stop('Elm', '08:35'),
    stop('Eastgate', '08:40'),
  ],
  hints: [{ station: 'Elm', kind: 'MaySkip', evidenceCount: 4, runCount: 5 }],
  alerts: ['Signal trouble near Birch.'],
};

describe('the sentences', () => {
  test('tell the delay, the stops that matter, and how sure each claim is', () => {
    expect(writeExplanation(facts).split('\n\n')).toEqual([
      'The train to Eastgate is running 7 minutes late.',
      'Its next stop is Birch, expected at 08:17 instead of 08:10. ' +
        'At Cedar it is expected at 08:27 instead of 08:20. ' +
        'Its last stop is Eastgate, scheduled for 08:40. ' +
        'Track 3 at Cedar is predicted from past runs, and has not been posted.',
      'The operator says that it will not stop at Damson.',
      'It may skip Elm, as it did on 4 of its last 5 runs, but that is unconfirmed.',
      'Service alert: Signal trouble near Birch.',
    ]);
  });

  test('give no time or track for a cancelled train', () => {
    expect(writeExplanation({ ...facts, status: 'Cancelled', alerts: [] })).toBe(
      'The train to Eastgate is cancelled.',
    );
  });

  test('never call a train on time when it has no live report', () => {
    const text = writeExplanation({
      ...facts,
      status: 'Scheduled',
      delayMin: 0,
      feed: 'Timetable',
    });
    expect(text).toContain('has no live report');
    expect(text).not.toContain('on time');
  });

  test('say where the delay applies, when it was last known, and follow a 12-hour clock', () => {
    const text = writeExplanation({
      ...facts,
      statusAt: 'Cedar',
      lastKnownAt: '00:05',
      hour12: true,
    });
    expect(text).toMatch(
      /^As last known at 12:05 AM, the train to Eastgate is running 7 minutes late at Cedar\./,
    );
    expect(text).toContain('expected at 8:27 AM instead of 8:20 AM');
  });

  test('never state as fact a departure that only the clock implies', () => {
    const left = stop('Alder', '08:00', { passed: true, presumed: true, highlighted: true });
    expect(
      writeExplanation({ ...facts, stops: [left, stop('Birch', '08:10', { endsHere: true })] }),
    ).toMatch(/It should have left Alder\..*it ends at Birch\./s);
    expect(writeExplanation({ ...facts, status: 'Departed', stops: [left] })).toContain(
      'should have finished its trip',
    );
  });

  test('give today’s trains as the reason for a hint that they raised', () => {
    const hints = [
      { ...facts.hints[0], evidenceCount: 0, reason: { basis: 'Trains', count: 3, total: 3 } },
    ];
    expect(writeExplanation({ ...facts, hints })).toContain(
      'It may skip Elm, as the last 3 trains did, but that is unconfirmed.',
    );
  });

  test('name only times among the facts, and never post a predicted track', () => {
    const time = fc.integer({ min: 10, max: 59 }).map((minute) => `09:${minute}`);
    const anyStop = fc
      .record({
        scheduled: time,
        estimated: fc.option(time),
        passed: fc.boolean(),
        skipped: fc.boolean(),
        highlighted: fc.boolean(),
      })
      .map((more) => stop('Fir', '', { ...more, track: '9', trackPredicted: true }));
    fc.assert(
      fc.property(fc.array(anyStop), (stops) => {
        const text = writeExplanation({ ...facts, stops });
        const known = stops.flatMap(({ scheduled, estimated }) => [scheduled, estimated]);
        expect(known).toEqual(expect.arrayContaining(text.match(/\d\d:\d\d/g) ?? []));
        expect(text).not.toMatch(/track 9(?! at Fir is predicted)/i);
      }),
      { seed: 5 },
    );
  });
});

describe('POST /v1/explain', () => {
  let backend;
  beforeAll(async () => {
    backend = await startBackend({ GTFS_SOURCE: 'no-such-timetable.zip' });
  });
  afterAll(() => backend.close());
  const explain = (body) => backend.http.post('/v1/explain').send(body);

  test('answers with no token, may not be cached, and logs none of the facts', async () => {
    const reply = await explain(facts).expect(200).expect('cache-control', 'no-store');
    expect(reply.body.data.text).toBe(writeExplanation(facts));
    await explain({ ...facts, delayMin: 'Eastgate' }).expect(400);
    expect(backend.logLines.join()).not.toMatch(/Eastgate|Birch|explain/);
  });

  test('refuses an identifier, and names it', async () => {
    const reply = await explain({ ...facts, tripId: 'one-run' }).expect(400);
    expect(reply.body.error.message).toContain('tripId');
  });

  test('refuses an oversized body before it reads the facts', async () => {
    await explain({ ...facts, stops: Array(100_000).fill(0) }).expect(413);
  });
});
