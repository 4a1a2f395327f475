import type { TripReply } from '@rail/shared/schemas/trips';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { riderStopFirst } from '@/storage/stationSelection';
import { errorText } from '@/api/errors';
import { openSystemSettings } from '@/platform/permission';
import { usePreferences } from '@/storage/preferences';
import type { StationIndex } from '@/api/stations';
import { formatTime } from '@/lib/times';
import { useServerNow } from '@/storage/serverClock';
import { reminderBlocker, formatDueTime } from '../model/reminder';
import { setReminder } from '../reminderStore';
import { LeadTimePicker } from './LeadTimePicker';

interface RemindSheetProps {
  trip: TripReply;
  stationIndex: StationIndex;
  /** The rider's destination, where it is known. */
  alightingSeq: number | undefined;
  onClose: () => void;
}

/** Sets a reminder with one tap on a stop. A stop that cannot have one says why. */
export function RemindSheet({
  trip,
  stationIndex,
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
    const cause = error ? errorText(error) : t(denied ? 'denied.text' : 'blocked.tooLate');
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

  const stops = riderStopFirst(trip.stops, alightingSeq).map((stop) => ({
    stop,
    bar: reminderBlocker(trip, stop, leadMin, nowMs),
  }));
  const rows = (blocked: boolean): ReactElement[] =>
    stops
      .filter(({ bar: blocker }) => blocked === (blocker !== null))
      .map(({ stop, bar: blocker }) => {
        const stopName = stationIndex.stationName(stop.stationId);
        const times = {
          arrival: formatTime(stop.arrivesAt),
          time: formatDueTime({ ...stop, leadMin }),
        };
        return (
          <Row
            key={stop.seq}
            title={stopName}
            icon={stop.seq === alightingSeq ? 'flag' : undefined}
            caption={blocker ? t(`blocked.${blocker}`) : t('offer', times)}
            disabled={blocked}
            onPress={() => mutate({ trip, stop, stopName, leadMin })}
          />
        );
      });
  const [open, blocked] = [rows(false), rows(true)];
  return (
    <Sheet title={t('action')} onClose={onClose}>
      <LeadTimePicker label={t('lead')} selected={leadMin} onSelect={setLeadMin} />
      <Text preset="caption" secondary>
        {t('whileOpen')}
      </Text>
      {open.length > 0 ? (
        <RowGroup title={t('choose')}>{open}</RowGroup>
      ) : (
        <Notice text={t('noneOpen')} />
      )}
      {blocked.length > 0 && <RowGroup title={t('unavailable')}>{blocked}</RowGroup>}
    </Sheet>
  );
}
