import type { TripReply } from '@rail/shared/calls/trips';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GlyphName } from '@/components/Glyph';
import { Tile, Tiles } from '@/components/Tiles';
import { ExplainSheet } from '@/features/explain/components/ExplainSheet';
import { factsOf } from '@/features/explain/model/facts';
import { RideSheet } from '@/features/passport/components/RideSheet';
import { RidingRow } from '@/features/passport/components/RidingRow';
import { useRiding } from '@/features/passport/passportBook';
import { openPaywall, useUnlocked } from '@/features/paywall/hooks/useUnlocked';
import { ReminderList } from '@/features/reminders/components/ReminderList';
import { RemindSheet } from '@/features/reminders/components/RemindSheet';
import type { Railway } from '@/services/railway';

type Action = 'reminders' | 'explain' | 'passport';

interface ActionTileProps {
  action: Action;
  icon: GlyphName;
  label: string;
  onOpen: (action: Action) => void;
}

function ActionTile({ action, onOpen, ...look }: ActionTileProps): ReactElement {
  const locked = !useUnlocked(action);
  return <Tile {...look} locked={locked} onPress={() => (locked ? openPaywall : onOpen)(action)} />;
}

interface JourneyActionsProps {
  trip: TripReply;
  railway: Railway;
  /** The rider's stops, where they are known. */
  boardingSeq?: number;
  alightingSeq?: number;
}

/** What a subscriber can do with a train, and the reminders and ride that are under way on it. */
export function JourneyActions({
  trip,
  railway,
  boardingSeq,
  alightingSeq,
}: JourneyActionsProps): ReactElement {
  const { t } = useTranslation(['reminders', 'explain', 'passport']);
  const [open, setOpen] = useState<Action>();
  const riding = useRiding();
  const aboard = riding?.tripId === trip.tripId;
  const ownStop = trip.stops.find(
    ({ seq, passed }) => !passed && [boardingSeq, alightingSeq].includes(seq),
  );
  const sheet = { trip, railway, alightingSeq, onClose: () => setOpen(undefined) };
  return (
    <>
      <Tiles>
        <ActionTile
          action="reminders"
          icon="notifications-outline"
          label={t('reminders:action')}
          onOpen={setOpen}
        />
        <ActionTile
          action="explain"
          icon="chatbubble-ellipses-outline"
          label={t('explain:action')}
          onOpen={setOpen}
        />
        {!aboard && (
          <ActionTile
            action="passport"
            icon="train-outline"
            label={t('passport:track.action')}
            onOpen={setOpen}
          />
        )}
      </Tiles>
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
