import type { Connection } from '@rail/shared/schemas/connections';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useMyTrainLegs } from '@/storage/myTrain';
import { connectionLegs } from '../model/leg';
import { pinMyTrain } from '../myTrainActions';

interface PinButtonProps {
  connection: Connection;
  /** Replaces "Pin as My train". */
  label?: string;
}

/** Pins a connection, or unpins it. There is nothing to pin once it has arrived. */
export function PinButton({ connection, label }: PinButtonProps): ReactElement | null {
  const { t } = useTranslation('myTrain');
  const pinned = useMyTrainLegs().some(({ connectionId }) => connectionId === connection.id);
  const { mutate, isError } = useMutation({ mutationFn: pinMyTrain });
  const legs = connectionLegs(connection);
  if (legs.length === 0 && !pinned) return null;
  return (
    <>
      <Button
        compact
        kind={pinned ? 'tinted' : 'filled'}
        icon={pinned ? 'pin' : 'pin-outline'}
        label={pinned ? t('unpin') : (label ?? t('pin'))}
        onPress={() => mutate(pinned ? [] : legs)}
      />
      {isError && <Notice tone="danger" icon="alert-circle" text={t('unsaved')} />}
    </>
  );
}
