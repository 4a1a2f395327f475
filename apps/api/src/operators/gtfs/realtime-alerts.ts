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

/** It throws for an alert with no id or no text. */
export function toAlertReport(id: string | undefined, alert: FeedAlert, now: number): AlertReport {
  const { activePeriod = [], informedEntity = [] } = alert;
  const noService = alert.effect === ALERT_EFFECT.noService;
  const body = pickTranslation(alert.descriptionText);
  const headline = pickTranslation(alert.headerText) || (noService && !body ? 'No service' : '');
  if (!trimmedText(id) || !(headline || body)) throw new Error('The alert is empty.');
  const scopes = informedEntity
    .slice(0, MAX_SELECTORS)
    .map(({ agencyId, routeId, routeType, stopId, directionId, trip = {} }): AlertSelector => {
      const namesTrain = trip.tripId || trip.startTime;
      return {
        agencyId: trimmedText(agencyId),
        routeId: trimmedText(routeId ?? trip.routeId),
        routeType,
        stopId: trimmedText(stopId),
        directionId: directionId ?? trip.directionId,
        train: namesTrain ? trainKeyOf(trip) : undefined,
      };
    });
  const written = joinHeadlineAndBody(headline, body);
  const spoken = joinHeadlineAndBody(
    pickTranslation(alert.ttsHeaderText) || headline,
    pickTranslation(alert.ttsDescriptionText) || body,
  );
  return {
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
  };
}
