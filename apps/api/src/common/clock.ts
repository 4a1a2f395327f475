/** The only source of the time, so that recordings can be replayed. */
export class Clock {
  private readonly shiftMs: number;

  constructor(startsAt?: string) {
    this.shiftMs = startsAt ? Date.parse(startsAt) - Date.now() : 0;
  }

  /** Milliseconds since 1970. */
  now(): number {
    return Date.now() + this.shiftMs;
  }
}
