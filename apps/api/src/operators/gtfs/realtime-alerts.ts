import { htmlToPlainText } from '../../domain/alerts/plain-text';
import type { AlertReport, AlertSelector } from '../../domain/runs/feed-update';
import { ALERT_EFFECT, type FeedAlert, type FeedTranslatedString } from './realtime-messages';
import { secondsToMs, trimmedText, trainKeyOf } from './realtime-trains';

const MAX_SELECTORS = 1000;

/** The app speaks English, so: English, then unlabelled text, then whatever there is. */
function pickTranslation(translated: FeedTranslatedString | undefined): string {
  const options = (translated?.translation ?? []).filter((option) => option.text?.trim());
  const chosen =
    options.find(({ language }) => language?.toLowerCase() === 'en') ??
    options.find(({ language }) => /^en\b/i.test(language ?? '')) ??
    options.find(({ language }) => !language) ??
    options[0];
  return chosen ? htmlToPlainText(chosen.text!) : '';
}

function joinHeadlineAndBody(headline: string, body: string): string {
  return body === headline ? headline : [headline, body].filter(Boolean).join('\n');
}

function isRailType(routeType = 2): boolean {
  return routeType === 2 || routeType === 714 || (routeType >= 100 && routeType < 200);
}

/** None for an alert about other modes. It throws for one with no id or no text. */
export function toAlertReports(
  id: string | undefined,
  alert: FeedAlert,
  now: number,
): AlertReport[] {
  const { activePeriod = [], informedEntity = [] } = alert;
  const noService = alert.effect === ALERT_EFFECT.noService;
  const body = pickTranslation(alert.descriptionText);
  const headline = pickTranslation(alert.headerText) || (noService && !body ? 'No service' : '');
  if (!trimmedText(id) || !(headline || body)) throw new Error('The alert is empty.');
  const scopes = informedEntity
    .slice(0, MAX_SELECTORS)
    // Whether a named route or trip is served is for the timetable to say.
    .filter(({ routeType, routeId, trip }) => routeId || trip || isRailType(routeType))
    .map(({ agencyId, routeId, stopId, directionId, trip = {} }): AlertSelector => {
      const namesTrain = trip.tripId || trip.startTime;
      return {
        agencyId: trimmedText(agencyId),
        routeId: trimmedText(routeId ?? trip.routeId),
        stopId: trimmedText(stopId),
        directionId: directionId ?? trip.directionId,
        train: namesTrain ? trainKeyOf(trip) : undefined,
      };
    });
  if (scopes.length === 0 && informedEntity.length > 0) return [];
  const written = joinHeadlineAndBody(headline, body);
  const spoken = joinHeadlineAndBody(
    pickTranslation(alert.ttsHeaderText) || headline,
    pickTranslation(alert.ttsDescriptionText) || body,
  );
  return [
    {
      id: trimmedText(id)!,
      text: written,
      spokenText: spoken === written ? undefined : spoken,
      periods: activePeriod.map(({ start, end }) => ({
        start: secondsToMs(start),
        end: secondsToMs(end),
      })),
      scopes,
      noService: noService || undefined,
      seenAt: now,
    },
  ];
}
