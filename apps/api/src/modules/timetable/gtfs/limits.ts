const MB = 1_000_000;

export const GTFS_FEED_LIMITS = {
  downloadMs: 120_000,
  /** The download and all the reading after it. */
  readMs: 600_000,
  /** A zip, or the zip inside it. */
  zipBytes: 200 * MB,
  /** One table, unpacked. */
  fileBytes: 1000 * MB,
  /** Real tables pack about 10 to 1. Applies from `ratioFromBytes` up. */
  compressionRatio: 200,
  ratioFromBytes: 10 * MB,
  entries: 1000,
  rowCharacters: 65_536,
  /** Lines of `stop_times.txt` or `shapes.txt`. */
  longTableLines: 10_000_000,
  /** Lines of any other table, and trips once frequencies are expanded. */
  tableLines: 1_000_000,
  /** Trains that `frequencies.txt` makes of one trip: one every 30 seconds for 25 hours. */
  repeatsOfTrip: 3000,
  /** On the busiest date. Four days of two editions, as during a swap, must fit a 1 GB heap. */
  trainsPerDay: 30_000,
  stopTimesPerDay: 300_000,
  /** Rules of `transfers.txt`, once stations and repeated trips are expanded. */
  transferRules: 2_000_000,
  /** Bad rows may spoil this many trips or stops, or this share of them if that is more. */
  invalidCount: 8,
  invalidShare: 0.1,
  badRows: 500_000,
  /** A station's further aliases are left out. */
  aliasesOfStation: 20,
  /** The latest time of a trip, in hours from the start of its service day. */
  hours: 168,
};
