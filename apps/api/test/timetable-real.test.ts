import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { BoardContext } from '../src/domain/boards/board-context';
import { NO_PREDICTIONS } from '../src/domain/boards/boards';
import { buildDayTimetable } from '../src/domain/boards/day-timetable';
import { emptySnapshot } from '../src/domain/runs/build-snapshot';
import { isoInZone, localDate, shiftDate } from '../src/domain/timetable/time-zone';
import { loadTimetable } from '../src/modules/timetable/load-timetable';
import { stationFromName } from '../src/operators/njt/stations';
import { describeWithRealData, realDataPath } from './harness';

describeWithRealData('Real timetables', () => {
  let metroNorth;
  beforeAll(async () => {
    const source = realDataPath('mnr/gtfsmnr_2026-06-18.zip');
    metroNorth = await loadTimetable({ source, dialect: 'mnr' });
  });

  test('Metro-North has six lines, and its yard is no station', () => {
    const ids = metroNorth.stations.map(({ id }) => id);
    expect([metroNorth.lines.length, ids.includes('1'), ids.includes('184')]).toEqual([
      6,
      true,
      false,
    ]);
    expect(metroNorth.runsOn('2026-06-20').find(({ number }) => number === '6371')).toMatchObject({
      id: '20260620-6371',
      stopTimes: expect.arrayContaining([
        expect.objectContaining({ departure: Date.parse('2026-06-21T00:08-04:00') }),
      ]),
    });
  });

  test('Metro-North’s Saturday from Grand Central to Stamford runs on until 01:53', () => {
    const context = new BoardContext(emptySnapshot(metroNorth), NO_PREDICTIONS, 0);
    const query = { from: metroNorth.station('1'), to: metroNorth.station('124') };
    const { departures, afterMidnight } = buildDayTimetable(context, query, '2026-06-20');
    expect(departures.at(-1).scheduledAt).toBe('2026-06-20T23:38:00-04:00');
    expect(afterMidnight).toHaveLength(6);
    expect(afterMidnight.at(-1).scheduledAt).toBe('2026-06-21T01:53:00-04:00');
  });

  test('Metro-North’s timed transfers and early departures are all read', () => {
    const { transfers, stopTimes, details, report } = metroNorth.packed;
    expect(transfers.type.filter((type) => type === 1)).toHaveLength(13_480);
    expect(stopTimes.details.filter((at) => details[at]?.mayLeaveEarly)).toHaveLength(31_832);
    expect(report.warnings).toEqual([]);
  });

  test('Caltrain’s two platforms are one station', async () => {
    const timetable = await loadTimetable({ source: realDataPath('caltrain/ct_2024-09.zip') });
    expect(timetable.stop('70011').stationId).toBe(timetable.stop('70012').stationId);
  });
});

describeWithRealData('NJ TRANSIT’s timetables', () => {
  const FILES = {
    2023: 'rail_2023-10.zip',
    october: 'rail_2025-10.zip',
    december: 'rail_2025-12_noshapes.zip',
    api: 'api_getGTFS_2026-07_trimmed.zip',
  };
  const njt = {};
  beforeAll(async () => {
    for (const [name, file] of Object.entries(FILES)) {
      njt[name] = await loadTimetable({ source: realDataPath(`njt/${file}`), dialect: 'njt' });
    }
  });

  test.each([
    ['2025-10-15T17:00:30-04:00', 28, '3363 17:01', '3515 18:29', 938],
    ['2025-10-16T00:10:30-04:00', 6, '3801 00:14', '3805 01:22', 290],
    ['2026-03-08T07:00:30-04:00', 6, '6913 07:11', '7825 08:14', 361],
  ])(
    'From %s, New York Penn has %i departures in 90 minutes',
    (from, count, first, last, everywhere) => {
      const { runsOn, timeZone } = njt.october;
      const now = Date.parse(from);
      const departures = [-1, 0]
        .flatMap((days) => runsOn(shiftDate(localDate(now, timeZone), days)))
        .flatMap(({ number, stopTimes }) =>
          stopTimes.slice(0, -1).map((stopTime) => ({ number, ...stopTime })),
        )
        .filter(({ departure }) => departure >= now && departure <= now + 90 * 60_000);
      const penn = departures
        .filter(({ stationId }) => stationId === 'new-york-penn')
        .sort((a, b) => a.departure - b.departure)
        .map(
          ({ number, departure }) => `${number} ${isoInZone(departure, timeZone).slice(11, 16)}`,
        );
      expect([penn.length, penn[0], penn.at(-1), departures.length]).toEqual([
        count,
        first,
        last,
        everywhere,
      ]);
    },
  );

  test('A station has one id in every edition, in both dialects and in RailData, and shares it with no other', () => {
    const crosswalk = Papa.parse(readFileSync(realDataPath('njt/station_codes.csv'), 'utf8'), {
      header: true,
      skipEmptyLines: true,
    }).data;
    const ids = crosswalk.map((row) => stationFromName(row.raildata_name).id);
    crosswalk.forEach((row, at) => {
      const found = [
        ...[njt[2023], njt.october, njt.december].map(({ stop }) => stop(row.public_stop_id)),
        njt.api.stop(row.api_stop_id_2026_07),
      ].flatMap((stop) => stop?.stationId ?? []);
      expect([row.code, ...new Set(found)]).toEqual([row.code, ids[at]]);
    });
    expect(ids.filter((id, at) => ids.indexOf(id) < at)).toEqual(['secaucus-junction']);
    for (const { stations } of Object.values(njt)) {
      expect(ids).toEqual(expect.arrayContaining(stations.map(({ id }) => id)));
    }
  });

  test('Of RailData’s own stations, only Secaucus’s three share an id', () => {
    const list = JSON.parse(
      readFileSync(realDataPath('njt/raildata/recorded-2024-10-26/getStationList.json'), 'utf8'),
    );
    expect(new Set(list.map(({ STATIONNAME }) => stationFromName(STATIONNAME).id)).size).toBe(
      list.length - 2,
    );
  });

  test('Secaucus is one station with the lines of both levels, and no name is in capitals', () => {
    const { stations } = njt.october;
    expect(stations.filter(({ name }) => /secaucus/i.test(name))).toMatchObject([
      { name: 'Secaucus Junction', lineIds: expect.arrayContaining(['NE', 'PV']) },
    ]);
    expect(stations.filter(({ name }) => /[A-Z]{3}/.test(name))).toEqual([]);
  });

  test('Trains and lines keep their ids when an edition renumbers its trips and routes', () => {
    const trains = ({ runsOn }) =>
      new Map(runsOn('2026-01-14').map(({ id, lineId }) => [id, lineId]));
    const [before, after] = [trains(njt.october), trains(njt.december)];
    expect(before.get('20260114-67')).toBe('ML');
    expect([...before].filter(([id, lineId]) => after.get(id) === lineId).length).toBeGreaterThan(
      770,
    );
    expect(after.size).toBe(njt.december.runsOn('2026-01-14').length);
  });
});
