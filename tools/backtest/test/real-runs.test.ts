import { execFile } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { makeTempDir } from '@rail/api/test/harness';
import fc from 'fast-check';
import { pairWithEdition } from '../src/real-runs/edition';
import { replayRuns } from '../src/real-runs/replay-runs';
import { hintsAsCsv } from '../src/real-runs/report';
import { parseRuns } from '../src/real-runs/runs-file';

const HEADER =
  'date,train,line,seq,station,planned,arrival_delay,departure_delay,planned_track,track,skipped';
const MINUTE = 60_000;

/** Eight trains a day, 20 minutes apart from 08:00, each through five stations 10 minutes apart. */
function stopsOver(days) {
  return Array.from({ length: days * 8 }, (_, at) => [Math.floor(at / 8), at % 8]).flatMap(
    ([day, train]) =>
      [...'ABCDE'].map((station, index) => ({
        date: `2025-10-${String(day + 1).padStart(2, '0')}`,
        day,
        train,
        station,
        seq: index + 1,
        planned: Date.UTC(2025, 9, day + 1, 8, 20 * train + 10 * index),
      })),
  );
}

function fileOf(stops, isSkipped, delayOf = () => 0) {
  const rows = stops.map((stop, at) => {
    const { date, train, seq, station } = stop;
    const planned = `${new Date(stop.planned).toISOString().slice(0, 16)}+02:00`;
    const delay = delayOf(stop);
    return [
      date,
      train,
      'S1',
      seq,
      station,
      planned,
      delay,
      delay,
      1,
      1,
      +isSkipped(stop, at),
    ].join();
  });
  return [HEADER, ...rows].join('\n');
}

async function hintsIn(text, edition) {
  const csv = hintsAsCsv(await replayRuns(pairWithEdition(parseRuns(text), edition)));
  return csv.trim().split('\n').slice(1);
}

test('a hint knows only the trains that had passed 30 minutes before its stop', async () => {
  const skipsB = ({ station }) => station === 'B';
  const trainsHinted = async (delay) =>
    (
      await hintsIn(
        fileOf(stopsOver(1), skipsB, () => delay),
        'daily',
      )
    )
      .map((row) => row.split(',')[1])
      .join('');
  // The second train passes B 40 minutes before the fourth is due there.
  expect(await trainsHinted(10)).toBe('34567');
  expect(await trainsHinted(11)).toBe('4567');
});

test.each(['first-week', 'daily'])(
  'with %s, changing later rows changes no earlier hint',
  async (edition) => {
    const stops = stopsOver(10);
    const skips = fc.array(fc.nat(3).map(Boolean), {
      minLength: stops.length,
      maxLength: stops.length,
    });
    const property = fc.asyncProperty(
      skips,
      skips,
      fc.constantFrom(...stops.slice(160, -80)),
      async (first, second, cut) => {
        const isLater = ({ planned }) => planned > cut.planned;
        const split = async (later, delay) => {
          const isSkipped = (stop, at) =>
            'BD'.includes(stop.station) && (isLater(stop) ? later : first)[at];
          const hints = await hintsIn(
            fileOf(stops, isSkipped, (stop) => (isLater(stop) ? delay : 0)),
            edition,
          );
          const stoodByThen = (row) =>
            stops.find(({ date, train, station }) => row.startsWith([date, train, station].join()))
              .planned -
              30 * MINUTE <=
            cut.planned;
          return { earlier: hints.filter(stoodByThen), hints };
        };
        const [original, changed] = [await split(first, 0), await split(second, 7)];
        expect(original.earlier.length).toBeGreaterThan(10);
        expect(changed.earlier).toEqual(original.earlier);
        expect(changed.hints).not.toEqual(original.hints);
      },
    );
    await fc.assert(property, { seed: 3, numRuns: 4, endOnFailure: true });
  },
);

test('the first week is the edition: a stop left out later is a skip, and a new one an addition', () => {
  const run = (date, offset, stations, train = 7) =>
    [...stations].map(
      (station, at) =>
        `${date},${train},S1,${at + 1},${station},${date}T08:${at}0${offset},0,0,,,0`,
    );
  const rows = [
    ...run('2025-10-21', '+02:00', 'ABC'),
    ...run('2025-10-28', '+01:00', 'ACX'),
    // No such train or weekday in the first week, under two listed stops, and a gap.
    ...run('2025-10-28', '+01:00', 'ABC', 8),
    ...run('2025-10-29', '+01:00', 'ABC'),
    ...run('2025-11-04', '+01:00', 'AXY'),
    ...run('2025-11-11', '+01:00', 'ABC').slice(1),
  ];
  const paired = pairWithEdition(parseRuns([HEADER, ...rows].join('\n')), 'first-week');
  expect(paired.map(({ date }) => date)).toEqual(['2025-10-21', '2025-10-28']);
  expect(
    paired[1].stops.map(({ station, listed, served }) => [station, !!listed, !!served]),
  ).toEqual([
    ['A', true, true],
    ['B', true, false],
    ['C', true, true],
    ['X', false, true],
  ]);
  // The clocks have changed, and the train keeps its local time.
  expect(paired[1].stops[1].knownAt).toBe(Date.parse('2025-10-28T08:10+01:00'));
});

test('a file saved by a spreadsheet gives the same runs, and a bad one is refused by row', () => {
  const text = fileOf(stopsOver(1), () => false);
  const saved = `\uFEFF${text.replaceAll(',', ';').replaceAll('\n', '\r\n')}\r\n;;;;;;;;;;\r\n`;
  expect(parseRuns(saved)).toEqual(parseRuns(text));
  expect(() => parseRuns(text.replace('08:10+02:00', '08:10'))).toThrow(
    'Row 3: planned is "2025-10-01T08:10"',
  );
  expect(() => parseRuns(text.replace('station', 'stop'))).toThrow('the header lacks station');
  expect(() => parseRuns(HEADER)).toThrow('no runs');
});

test('the command prints its scores and writes each hint', async () => {
  const [runs, out] = ['runs.csv.gz', 'hints.csv'].map((name) => join(makeTempDir(), name));
  writeFileSync(
    runs,
    gzipSync(fileOf(stopsOver(1), ({ station, train }) => station === 'B' && train < 7)),
  );
  const backtest = (...args) =>
    promisify(execFile)(process.execPath, [join(__dirname, '../dist/main.js'), ...args]);
  const { stdout } = await backtest('--runs', runs, '--edition', 'daily', '--out', out);
  expect(stdout).toMatch(/Skips: 7\n[^]*?Strong hints\W+3\W+2\W+66\.7%\W+28\.6%/);
  expect(stdout).toContain('already public');
  expect(readFileSync(out, 'utf8').split('\n').slice(0, 4)).toEqual([
    'date,train,station,kind,confidence',
    '2025-10-01,3,B,MaySkip,0.16',
    '2025-10-01,4,B,MaySkip,0.25',
    '2025-10-01,5,B,MaySkip,0.51',
  ]);
  await expect(backtest('--runs', runs, '--edition', 'weekly')).rejects.toThrow('first-week|daily');
});
