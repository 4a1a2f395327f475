import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/Icon';
import { Tile, Tiles } from '@/components/ui/Tiles';
import { ExplainSheet, explainFactsOf } from '@/features/explain';
import { BoardingSheet, PinTile } from '@/features/myTrain';
import { openPaywall, useIsFeatureUnlocked } from '@/features/paywall';
import { RemindSheet } from '@/features/reminders';
import type { StationIndex } from '@/api/stations';
import { useMyTrainLegs } from '@/storage/myTrain';
import type { TripDetail } from '../model/tripDetail';

type Action = 'reminders' | 'explain' | 'passport';

interface ActionTileProps {
  action: Action;
  icon: IconName;
  label: string;
  onOpen: (action: Action) => void;
}

function ActionTile({ action, onOpen, ...tileProps }: ActionTileProps): ReactElement {
  const locked = !useIsFeatureUnlocked(action);
  return (
    <Tile {...tileProps} locked={locked} onPress={() => (locked ? openPaywall : onOpen)(action)} />
  );
}

interface TripActionsProps {
  detail: TripDetail;
  stationIndex: StationIndex;
}

/** What a rider can do with a train. All but the pin need the subscription. */
export function TripActions({ detail, stationIndex }: TripActionsProps): ReactElement {
  const { t } = useTranslation(['reminders', 'explain', 'myTrain']);
  const { trip, boarding, alighting, focus } = detail;
  const [open, setOpen] = useState<Action>();
  const aboard = useMyTrainLegs().some(({ tripId, boarded }) => boarded && tripId === trip.tripId);
  const sheetProps = {
    trip,
    stationIndex,
    alightingSeq: alighting?.seq,
    onClose: () => setOpen(undefined),
  };
  return (
    <>
      <Tiles>
        <PinTile trip={trip} from={boarding} to={alighting} />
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
            label={t('myTrain:board.action')}
            onOpen={setOpen}
          />
        )}
      </Tiles>

      {open === 'reminders' && <RemindSheet {...sheetProps} />}
      {open === 'passport' && <BoardingSheet {...sheetProps} boardingSeq={boarding?.seq} />}
      {open === 'explain' && (
        <ExplainSheet
          facts={explainFactsOf(trip, stationIndex.stationName, focus.seq, alighting?.seq)}
          onClose={sheetProps.onClose}
        />
      )}
    </>
  );
}
