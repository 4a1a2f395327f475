const MB = 1_000_000;

export const LIMITS = {
  downloadMs: 120_000,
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
  /** Stop times that `frequencies.txt` makes. */
  repeatedStopTimes: 1_000_000,
  /** The latest time of a trip, in hours from the start of its service day. */
  hours: 168,
};
