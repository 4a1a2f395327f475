import { median } from '@rail/api/domain/history/insights';
import { scorePositions } from '../src/recordings/caltrain-positions';
import { repeatRecording } from '../src/recordings/mnr-recording';
import { StopChangeBacktest, LOSSLESS, LOSSY } from '../src/recordings/njt-changes';
import { scoreSeptaLog } from '../src/recordings/septa-tracks';
import { describeWithRealData, realDataPath } from '@rail/api/test/harness';

describeWithRealData('back-tests', () => {
  let trial;
  beforeAll(
    async () => (trial = await StopChangeBacktest.load(realDataPath(''), { from: 16, until: 17 })),
  );

  describe.each(['marked', 'listed'])('on NJ TRANSIT’s rush hour, with skips %s', (style) => {
    test('every real change is found by the third run and not before, with no false hint', () => {
      expect(trial.changes.size).toBe(9);
      expect(trial.run(style, LOSSLESS)).toEqual(
        [0, 0, trial.changes.size].map((found) => ({ found, falseHints: [] })),
      );
    });

    test('with polls and runs lost, 95% are found by the fifth, with no false hint', () => {
      const days = trial.run(style, LOSSY);
      expect(days.at(-1).found / trial.changes.size).toBeGreaterThanOrEqual(0.95);
      expect(days.flatMap((day) => day.falseHints)).toEqual([]);
    });
  });

  test('Metro-North’s recording over five days gives no hint, at Harlem-125 St or anywhere', async () => {
    const { runs, hints } = await repeatRecording(realDataPath(''));
    expect(runs).toBeGreaterThan(80);
    expect(hints).toEqual([]);
  });

  test('the track rule is right 169 times in 170 on the SEPTA log', async () => {
    const scores = await scoreSeptaLog(realDataPath('septa/trainview_media_wawa.csv'));
    expect(scores.total()).toEqual({ stops: 6395, predicted: 170, right: 169 });
  });

  test('positions are at most half as far from Caltrain’s fixes as the timetable is', async () => {
    const { backend, baseline } = await scorePositions(realDataPath(''), 'earlier fixes', 100);
    expect(median(backend)).toBeLessThanOrEqual(median(baseline) / 2);
  });
});
