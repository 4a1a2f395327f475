import { useEffect, useState } from 'react';

let offsetMs = 0;

export function noteServerTime(serverMs: number): void {
  offsetMs = serverMs - Date.now();
}

/** The server's time in milliseconds, whatever the phone's clock says. */
export function serverNow(): number {
  return Date.now() + offsetMs;
}

/** The server's time, drawn again every `everyMs`. */
export function useServerNow(everyMs: number): number {
  const [, redraw] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => redraw((ticks) => ticks + 1), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return serverNow();
}
