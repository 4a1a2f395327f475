import type { TripReply } from '@rail/shared/schemas/trips';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Tile } from '@/components/ui/Tiles';
import { useMyTrainLegs } from '@/storage/myTrain';
import { defaultLeg, type LegStops } from '../model/leg';
import { pinMyTrain } from '../myTrainActions';

/** The detail's action that pins a train, or unpins it. */
export function PinTile({ trip, ...stops }: LegStops & { trip: TripReply }): ReactElement | null {
  const { t } = useTranslation('myTrain');
  const pinned = useMyTrainLegs().some(({ tripId }) => tripId === trip.tripId);
  const { mutate, isError, reset } = useMutation({ mutationFn: pinMyTrain });
  const leg = pinned ? undefined : defaultLeg(trip, stops);
  if (!pinned && !leg) return null;
  return (
    <>
      <Tile
        icon={pinned ? 'pin' : 'pin-outline'}
        label={t(pinned ? 'tile.unpin' : 'tile.pin')}
        onPress={() => mutate(leg ? [leg] : [])}
      />
      {isError && (
        <Sheet title={t('title')} onClose={reset}>
          <Notice tone="danger" icon="alert-circle" text={t('unsaved')} />
        </Sheet>
      )}
    </>
  );
}
