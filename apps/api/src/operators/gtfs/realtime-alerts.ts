import { plainText } from '../../domain/alerts/plain-text';
import type { AlertReport, AlertScope } from '../../domain/runs/reading';
import type { FeedAlert, FeedText } from './realtime-messages';
import { millis, present, text, trainKeyOf } from './realtime-trains';

const MAX_SCOPES = 1000;

/** The app speaks English, so: English, then unlabelled text, then whatever there is. */
function wording(given: FeedText | undefined): string {
  const options = (given?.translation ?? []).filter((option) => option.text?.trim());
  const chosen =
    options.find(({ language }) => language?.toLowerCase() === 'en') ??
    options.find(({ language }) => /^en\b/i.test(language ?? '')) ??
    options.find(({ language }) => !language) ??
    options[0];
  return chosen ? plainText(chosen.text!) : '';
}

function joined(headline: string, body: string): string {
  return body === headline ? headline : [headline, body].filter(Boolean).join('\n');
}

function isRailType(routeType = 2): boolean {
  return routeType === 2 || (routeType >= 100 && routeType < 200);
}

/** None for an alert about other modes. It throws for one with no id or no words. */
export function alertReport(id: string | undefined, alert: FeedAlert, now: number): AlertReport[] {
  const { activePeriod = [], informedEntity = [] } = alert;
  const [headline, body] = [wording(alert.headerText), wording(alert.descriptionText)];
  if (!text(id) || !(headline || body)) throw new Error('The alert is empty.');
  const scopes = informedEntity
    .slice(0, MAX_SCOPES)
    .filter(({ routeType }) => isRailType(routeType))
    .map(({ routeId, stopId, directionId, trip = {} }): AlertScope => {
      const namesTrain = trip.tripId || trip.startTime;
      return present({
        routeId: text(routeId ?? trip.routeId),
        stopId: text(stopId),
        directionId: directionId ?? trip.directionId,
        train: namesTrain ? trainKeyOf(trip) : undefined,
      });
    });
  if (scopes.length === 0 && informedEntity.length > 0) return [];
  const written = joined(headline, body);
  const spoken = joined(
    wording(alert.ttsHeaderText) || headline,
    wording(alert.ttsDescriptionText) || body,
  );
  return [
    present({
      id: text(id)!,
      text: written,
      spokenText: spoken === written ? undefined : spoken,
      periods: activePeriod.map(({ start, end }) =>
        present({ start: millis(start), end: millis(end) }),
      ),
      scopes,
      seenAt: now,
    }),
  ];
}
