import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GlyphButton } from '@/components/Button';
import { RowGroup } from '@/components/Panel';
import { Row } from '@/components/Row';
import { failureText } from '@/services/failure';
import type { Railway } from '@/services/railway';
import type { Riding } from '../model/entry';
import { deleteEntries } from '../passportBook';

export function RidingRow({ riding, railway }: { riding: Riding; railway: Railway }): ReactElement {
  const { t } = useTranslation('passport');
  const { mutate, error } = useMutation({ mutationFn: deleteEntries });
  return (
    <RowGroup>
      <Row
        icon="train"
        title={t('track.riding', { station: railway.stationName(riding.toStationId) })}
        caption={error ? failureText(error) : t('track.ridingNote')}
        trailing={
          <GlyphButton icon="close" label={t('track.stop')} onPress={() => mutate([riding.id])} />
        }
      />
    </RowGroup>
  );
}
