import type { TripReply } from '@rail/shared/calls/trips';
import { clockText } from '@rail/shared/rules/wall-clock';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/Panel';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Words } from '@/components/Words';
import { ownFirst } from '@/features/departures/model/commute';
import { failureText } from '@/services/failure';
import { openSystemSettings } from '@/services/permission';
import { usePreferences } from '@/services/preferences';
import type { Railway } from '@/services/railway';
import { useServerNow } from '@/services/serverClock';
import { barAt, dueText } from '../model/reminder';
import { setReminder } from '../reminderBook';
import { LeadChoices } from './LeadChoices';

interface RemindSheetProps {
  trip: TripReply;
  railway: Railway;
  /** The rider's destination, where it is known. */
  alightingSeq: number | undefined;
  onClose: () => void;
}

/** Sets a reminder with one tap on a stop. A stop that cannot have one says why. */
export function RemindSheet({
  trip,
  railway,
  alightingSeq,
  onClose,
}: RemindSheetProps): ReactElement {
  const { t } = useTranslation('reminders');
  const [leadMin, setLeadMin] = useState(usePreferences.getState().reminderLeadMin);
  const nowMs = useServerNow(5000);
  const { mutate, data, error, reset } = useMutation({
    mutationFn: setReminder,
    onSuccess: (outcome) => outcome === 'set' && onClose(),
  });

  // In place of the stops, since above a long list it would be out of sight.
  if (error || (data && data !== 'set')) {
    const denied = data === 'denied';
    const cause = error ? failureText(error) : t(denied ? 'denied.text' : 'barred.tooLate');
    return (
      <Sheet title={t('action')} onClose={onClose}>
        <Notice
          tone="danger"
          icon="notifications-off"
          title={t(denied ? 'denied.title' : 'notSet')}
          text={cause}
        />
        {denied && openSystemSettings && (
          <Button label={t('denied.open')} onPress={openSystemSettings} />
        )}
        <Button kind="tinted" label={t('choose')} onPress={reset} />
      </Sheet>
    );
  }

  const stops = ownFirst(trip.stops, alightingSeq).map((stop) => ({
    stop,
    bar: barAt(trip, stop, leadMin, nowMs),
  }));
  const rows = (barred: boolean): ReactElement[] =>
    stops
      .filter(({ bar }) => barred === (bar !== null))
      .map(({ stop, bar }) => {
        const stopName = railway.stationName(stop.stationId);
        const times = { arrival: clockText(stop.arrivesAt), time: dueText({ ...stop, leadMin }) };
        return (
          <Row
            key={stop.seq}
            title={stopName}
            icon={stop.seq === alightingSeq ? 'flag' : undefined}
            caption={bar ? t(`barred.${bar}`) : t('offer', times)}
            disabled={barred}
            onPress={() => mutate({ trip, stop, stopName, leadMin })}
          />
        );
      });
  const [open, barred] = [rows(false), rows(true)];
  return (
    <Sheet title={t('action')} onClose={onClose}>
      <LeadChoices label={t('lead')} chosen={leadMin} onChoose={setLeadMin} />
      <Words preset="caption" soft>
        {t('whileOpen')}
      </Words>
      {open.length > 0 ? (
        <RowGroup title={t('choose')}>{open}</RowGroup>
      ) : (
        <Notice text={t('noneOpen')} />
      )}
      {barred.length > 0 && <RowGroup title={t('unavailable')}>{barred}</RowGroup>}
    </Sheet>
  );
}
