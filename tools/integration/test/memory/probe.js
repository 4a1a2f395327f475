// Loaded into a server under test, to move its clock and to log its memory at SIGUSR2.
const { isMainThread } = require('node:worker_threads');

const HOUR_MS = 3_600_000;

if (isMainThread) {
  let peak = 0;
  setInterval(() => (peak = Math.max(peak, process.memoryUsage.rss())), 5).unref();
  process.on('SIGUSR2', () => {
    globalThis.gc();
    const { heapUsed, rss } = process.memoryUsage();
    const memory = { heap: heapUsed / 1e6, resident: rss / 1e6, peak: Math.max(peak, rss) / 1e6 };
    console.log(JSON.stringify({ memory }));
    peak = 0;
  });

  // The clock stands still, but for the pause between polls, which passes at once if it is long.
  const pollMs = process.env.POLL_SECONDS * 1000;
  let now = Date.now();
  Date.now = () => now;
  const wait = setTimeout;
  globalThis.setTimeout = (then, ms, ...rest) => {
    if (ms === pollMs && ms > 1000) return wait(() => then((now += ms)), 0);
    // The next look for a timetable comes at once too, and not in an hour or a day.
    return wait(then, ms >= HOUR_MS ? 0 : ms, ...rest);
  };
}
