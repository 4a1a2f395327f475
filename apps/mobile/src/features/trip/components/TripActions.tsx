import type { TripReply } from '@rail/shared/schemas/trips';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/Icon';
import { Tile, Tiles } from '@/components/ui/Tiles';
import { ExplainSheet, explainFactsOf } from '@/features/explain';
import { RideSheet, TrackedRideRow, useTrackedRide } from '@/features/passport';
import { openPaywall, useUnlocked } from '@/features/paywall';
import { ReminderList, RemindSheet } from '@/features/reminders';
import type { StationIndex } from '@/api/stations';

type Action = 'reminders' | 'explain' | 'passport';

interface ActionTileProps {
  action: Action;
  icon: IconName;
  label: string;
  onOpen: (action: Action) => void;
}

function ActionTile({ action, onOpen, ...tileProps }: ActionTileProps): ReactElement {
  const locked = !useUnlocked(action);
  return (
    <Tile {...tileProps} locked={locked} onPress={() => (locked ? openPaywall : onOpen)(action)} />
  );
}

interface TripActionsProps {
  trip: TripReply;
  railway: StationIndex;
  /** The rider's stops, where they are known. */
  boardingSeq?: number;
  alightingSeq?: number;
}

/** What a subscriber can do with a train, and the reminders and ride that are under way on it. */
export function TripActions({
  trip,
  railway,
  boardingSeq,
  alightingSeq,
}: TripActionsProps): ReactElement {
  const { t } = useTranslation(['reminders', 'explain', 'passport']);
  const [open, setOpen] = useState<Action>();
  const trackedRide = useTrackedRide();
  const aboard = trackedRide?.tripId === trip.tripId;
  const riderStop = trip.stops.find(
    ({ seq, passed }) => !passed && [boardingSeq, alightingSeq].includes(seq),
  );
  const sheetProps = { trip, railway, alightingSeq, onClose: () => setOpen(undefined) };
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
      {aboard && <TrackedRideRow trackedRide={trackedRide} railway={railway} />}
      <ReminderList tripId={trip.tripId} />
      {open === 'reminders' && <RemindSheet {...sheetProps} />}
      {open === 'passport' && <RideSheet {...sheetProps} boardingSeq={boardingSeq} />}
      {open === 'explain' && (
        <ExplainSheet
          facts={explainFactsOf(trip, railway.stationName, riderStop?.seq ?? boardingSeq)}
          onClose={sheetProps.onClose}
        />
      )}
    </>
  );
}
