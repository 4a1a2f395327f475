import { createHash } from 'node:crypto';
import { htmlToPlainText } from '../../domain/alerts/plain-text';
import type { AlertReport } from '../../domain/runs/feed-update';
import type { Timetable } from '../../domain/timetable/timetable';
import { lineIdForCode, lineCodesForName } from './lines';
import type { NjtStationMessage } from './replies';
import { stationFromName } from './stations';
import { parseMessageTime } from './times';

/** Reads `*Linden,*Metropark`. */
function parseScopeNames(scope: string): string[] {
  return scope.split(/,?\s*\*/).filter(Boolean);
}

function lineIds(timetable: Timetable, name: string): string[] {
  const ids = lineCodesForName(name).flatMap((code) => lineIdForCode(timetable, code) ?? []);
  // An unknown line must not leave the message with no scope, which means the whole railway.
  return ids.length > 0 ? [...new Set(ids)] : [name];
}

/** Messages have no end time, and often no id. */
export function alertsFromMessages(
  timetable: Timetable,
  messages: NjtStationMessage[],
  seenAt: number,
): AlertReport[] {
  return messages.flatMap((message) => {
    const text = htmlToPlainText(message.MSG_TEXT);
    if (!text) return [];
    const scopes = [
      ...parseScopeNames(message.MSG_STATION_SCOPE).map((name) => ({
        stationId: stationFromName(name).id,
      })),
      ...parseScopeNames(message.MSG_LINE_SCOPE)
        .flatMap((name) => lineIds(timetable, name))
        .map((lineId) => ({ lineId })),
    ];

    const id = createHash('sha1')
      .update(JSON.stringify([text, scopes]))
      .digest('hex')
      .slice(0, 16);
    return {
      id,
      text,
      periods: [{ start: parseMessageTime(message.MSG_PUBDATE_UTC) }],
      scopes,
      seenAt,
    };
  });
}
