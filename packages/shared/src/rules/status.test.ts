import fc from 'fast-check';
import { computeTrainStatus } from './status';

const quiet = {
  scheduledMs: 0,
  estimatedMs: null,
  cancelled: false,
  departed: false,
  announcement: null,
};

test('a train with no live data is Scheduled, never On time', () => {
  expect(computeTrainStatus(quiet)).toEqual({ status: 'Scheduled', delayMin: 0 });
});

test('4:59 behind is not Late, and 5:00 is', () => {
  expect(computeTrainStatus({ ...quiet, estimatedMs: 299_000 })).toEqual({
    status: 'OnTime',
    delayMin: 4,
  });
  expect(computeTrainStatus({ ...quiet, estimatedMs: 300_000 })).toEqual({
    status: 'Late',
    delayMin: 5,
  });
});

test('a cancellation outranks a boarding announcement, which keeps its delay', () => {
  const boarding = { ...quiet, estimatedMs: 600_000, announcement: 'Boarding' };
  expect(computeTrainStatus(boarding)).toEqual({ status: 'Boarding', delayMin: 10 });
  expect(computeTrainStatus({ ...boarding, cancelled: true }).status).toBe('Cancelled');
});

test('a delay is never negative or overstated, and Late means five minutes or more', () => {
  fc.assert(
    fc.property(fc.integer({ min: -3_600_000, max: 7_200_000 }), (estimatedMs) => {
      const { status, delayMin } = computeTrainStatus({ ...quiet, estimatedMs });
      expect(delayMin).toBeGreaterThanOrEqual(0);
      expect(delayMin * 60_000).toBeLessThanOrEqual(Math.max(0, estimatedMs));
      expect(status === 'Late').toBe(estimatedMs >= 300_000);
    }),
    { seed: 1 },
  );
});
