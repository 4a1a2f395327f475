import type { TripReply } from '@rail/shared/calls/trips';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import type { GlyphName } from '@/components/Glyph';
import { ExplainSheet } from '@/features/explain/components/ExplainSheet';
import { factsOf } from '@/features/explain/model/facts';
import { RideSheet } from '@/features/passport/components/RideSheet';
import { RidingRow } from '@/features/passport/components/RidingRow';
import { useRiding } from '@/features/passport/passportBook';
import { isUnlocked, openPaywall } from '@/features/paywall/hooks/useUnlocked';
import { ReminderList } from '@/features/reminders/components/ReminderList';
import { RemindSheet } from '@/features/reminders/components/RemindSheet';
import { useRailway } from '@/services/railway';
import { space } from '@/theme/scales';

type Action = 'reminders' | 'explain' | 'passport';

interface JourneyActionsProps {
  trip: TripReply;
  /** The rider's stops, where they are known. */
  boardingSeq?: number;
  alightingSeq?: number;
}

/** What a subscriber can do with a train, and the reminders and ride that are under way on it. */
export function JourneyActions({
  trip,
  boardingSeq,
  alightingSeq,
}: JourneyActionsProps): ReactElement | null {
  const { t } = useTranslation(['reminders', 'explain', 'passport']);
  const { railway } = useRailway();
  const [open, setOpen] = useState<Action>();
  const riding = useRiding();
  if (!railway) return null;

  const aboard = riding?.tripId === trip.tripId;
  const ownStop = trip.stops.find(
    ({ seq, passed }) => !passed && [boardingSeq, alightingSeq].includes(seq),
  );
  const sheet = { trip, railway, onClose: () => setOpen(undefined) };
  const button = (action: Action, icon: GlyphName, label: string): ReactElement => (
    <Button
      compact
      kind="tinted"
      icon={icon}
      label={label}
      onPress={() => (isUnlocked(action) ? setOpen(action) : openPaywall(action))}
      style={styles.button}
    />
  );
  return (
    <>
      <View style={styles.buttons}>
        {button('reminders', 'notifications-outline', t('reminders:action'))}
        {button('explain', 'chatbubble-ellipses-outline', t('explain:action'))}
        {!aboard && button('passport', 'train-outline', t('passport:track.action'))}
      </View>
      {aboard && <RidingRow riding={riding} railway={railway} />}
      <ReminderList tripId={trip.tripId} />
      {open === 'reminders' && <RemindSheet {...sheet} />}
      {open === 'passport' && <RideSheet {...sheet} boardingSeq={boardingSeq} />}
      {open === 'explain' && (
        <ExplainSheet
          facts={factsOf(trip, railway.stationName, ownStop?.seq ?? boardingSeq)}
          onClose={sheet.onClose}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
