import fc from 'fast-check';
import { hideOverlappingDelayBadges } from '@/features/maps/model/badges';
import { fitCamera, toScreenPoint, riderIndicator, panAndZoom } from '@/features/maps/model/camera';
import { toMapTrain } from '@/features/maps/model/mapData';
import { layoutStationNames } from '@/features/maps/model/stationNames';
import { tappedTrains } from '@/features/maps/model/tappedTrains';
import { at, msAt } from '../departures/samples';

const viewport = { top: 100, width: 390, height: 300 };
const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true });
const inViewport = ({ x, y }) => x >= 0 && x <= 390 && y >= 100 && y <= 400;
const camera = fitCamera(
  [
    { lat: 40, lon: -75 },
    { lat: 41, lon: -74 },
  ],
  viewport,
);

test('a fitted map shows every station, also when there is only one', () => {
  const nearby = fc.record({ lat: degrees(5).map((lat) => lat + 45), lon: degrees(5) });
  fc.assert(
    fc.property(fc.array(nearby, { minLength: 1 }), (places) =>
      places.every((place) =>
        inViewport(toScreenPoint(place, fitCamera(places, viewport), viewport)),
      ),
    ),
    { seed: 10 },
  );
});

test('the rider’s marker stays in view from anywhere, and is a dot only where they are', () => {
  fc.assert(
    fc.property(fc.record({ lat: degrees(89), lon: degrees(180) }), (rider) => {
      const point = riderIndicator(rider, camera, viewport);
      expect(inViewport(point)).toBe(true);
      expect(point.kind).toBe(
        inViewport(toScreenPoint(rider, camera, viewport)) ? 'dot' : 'pointer',
      );
    }),
    { seed: 10, examples: [[{ lat: 40.5, lon: -74.5 }]] },
  );
});

test('the pointer sits on the side of the rider, and points at them', () => {
  expect(riderIndicator({ lat: 60, lon: -74.5 }, camera, viewport)).toMatchObject({
    y: expect.closeTo(120),
    degrees: expect.closeTo(0),
  });
  expect(riderIndicator({ lat: 40.5, lon: 0 }, camera, viewport)).toMatchObject({
    x: expect.closeTo(370),
    degrees: expect.closeTo(90, 1),
  });
});

test('a drag moves the map by as much as the finger', () => {
  const place = { lat: 40.2, lon: -74.1 };
  const { x, y } = toScreenPoint(place, camera, viewport);
  expect(toScreenPoint(place, panAndZoom(camera, { x: 30, y: -12 }, 1), viewport)).toEqual({
    x: expect.closeTo(x + 30),
    y: expect.closeTo(y - 12),
  });
});

test('a train is filled only while its reported fix is under two minutes old', () => {
  const mark = (source, minutes, delayMin = 0) =>
    toMapTrain({ source, reportedAt: at(0), delayMin }, undefined, msAt(minutes));
  expect(mark('Reported', 1.9).reported).toBe(true);
  expect(mark('Reported', 2).reported).toBe(false);
  expect(mark('Estimated', 0).reported).toBe(false);
  expect([4, 5].map((late) => mark('Reported', 0, late).lateMin)).toEqual([null, 5]);
});

test('names that would cover each other are left out, the later ones first', () => {
  const crowd = [...'ABCDEF'].map((id) => ({ id, name: `Station ${id}`, x: 200, y: 200 }));
  expect(layoutStationNames(crowd, viewport).map(({ id }) => id)).toEqual(['A', 'B', 'C']);
});

test('of badges that would cover each other, only the longest delay shows', () => {
  const trains = [
    { x: 100, y: 100, lateMin: 10 },
    { x: 130, y: 110, lateMin: 13 },
    { x: 135, y: 110, lateMin: null },
    { x: 200, y: 110, lateMin: 6 },
  ];
  expect(hideOverlappingDelayBadges(trains).map(({ lateMin }) => lateMin)).toEqual([
    null,
    13,
    null,
    6,
  ]);
});

test('a tap on a train’s icon offers that train, whichever marker is on top', () => {
  const coordinate = fc.integer({ min: 0, max: 150 });
  const offset = fc.integer({ min: -13, max: 13 });
  const points = fc.array(fc.record({ x: coordinate, y: coordinate }), {
    minLength: 1,
    maxLength: 23,
  });
  fc.assert(
    fc.property(points, offset, offset, (positions, dx, dy) => {
      const trains = positions.map((position, index) => ({ ...position, tripId: `${index}` }));
      for (const meant of trains) {
        const topmost = trains.findLast(
          ({ x, y }) => Math.abs(x - meant.x - dx) <= 22 && Math.abs(y - meant.y - dy) <= 22,
        );
        expect(tappedTrains(trains, topmost.tripId, { width: 44, height: 44 })).toContain(
          meant.tripId,
        );
      }
    }),
    { seed: 12 },
  );
});

test('a train that stands alone opens with no question', () => {
  const trains = [
    { tripId: 'a', x: 0, y: 0 },
    { tripId: 'b', x: 36, y: 0 },
  ];
  expect(tappedTrains(trains, 'a', { width: 44, height: 44 })).toEqual(['a']);
});
