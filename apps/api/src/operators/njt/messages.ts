import { createHash } from 'node:crypto';
import { plainText } from '../../domain/alerts/plain-text';
import type { AlertReport } from '../../domain/runs/reading';
import type { Timetable } from '../../domain/timetable/timetable';
import { lineIn, linesNamed } from './lines';
import type { Message } from './replies';
import { stationNamed } from './stations';
import { messageTime } from './times';

/** Reads `*Linden,*Metropark`. */
function namesIn(scope: string): string[] {
  return scope.split(/,?\s*\*/).filter(Boolean);
}

function lineIds(timetable: Timetable, name: string): string[] {
  const ids = linesNamed(name).flatMap((code) => lineIn(timetable, code) ?? []);
  // An unknown line must not leave the message with no scope, which means the whole railway.
  return ids.length > 0 ? [...new Set(ids)] : [name];
}

/** Messages have no end time, and often no id. */
export function alertsOf(timetable: Timetable, messages: Message[], seenAt: number): AlertReport[] {
  return messages.flatMap((message) => {
    const text = plainText(message.MSG_TEXT);
    if (!text) return [];
    const scopes = [
      ...namesIn(message.MSG_STATION_SCOPE).map((name) => ({ stationId: stationNamed(name).id })),
      ...namesIn(message.MSG_LINE_SCOPE)
        .flatMap((name) => lineIds(timetable, name))
        .map((lineId) => ({ lineId })),
    ];

    const id = createHash('sha1')
      .update(JSON.stringify([text, scopes]))
      .digest('hex')
      .slice(0, 16);
    return { id, text, periods: [{ start: messageTime(message.MSG_PUBDATE_UTC) }], scopes, seenAt };
  });
}
