import { insightsReply } from '@rail/shared/calls/history';
import type { Station } from '@rail/shared/calls/stations';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices } from '@/components/Choices';
import { Awaited } from '@/components/LoadFailure';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Words } from '@/components/Words';
import { useMyStations } from '@/features/stations/hooks/useMyStations';
import type { Railway } from '@/services/railway';
import { useReply } from '@/services/replies';
import { LongGroup } from './LongGroup';

function StationInsights({ id, name: station }: Pick<Station, 'id' | 'name'>): ReactElement {
  const { t } = useTranslation('passport', { keyPrefix: 'insights' });
  const { reply, error } = useReply({
    schema: insightsReply,
    url: `/v1/stations/${encodeURIComponent(id)}/insights`,
    lastsMs: 600_000,
  });
  if (!reply) return <Awaited error={error} failed={t('failed')} loading={t('loading')} />;
  const { trains, tracks } = reply;
  const runsWithTrack = tracks.reduce((sum, { count }) => sum + count, 0);
  return (
    <>
      {trains.length + tracks.length === 0 && <Notice text={t('none', { station })} />}
      {trains.length > 0 && (
        <LongGroup
          title={t('lateness', { station })}
          more={t('moreTrains')}
          items={[...trains].sort((a, b) => b.medianDelayMin - a.medianDelayMin)}
          row={({ tripNumber: number, medianDelayMin: count, lateRuns, runs }) => (
            <Row
              key={number}
              title={t(count > 0 ? 'usuallyLate' : 'usuallyPunctual', { number, count })}
              caption={t('sample', { late: String(lateRuns), count: runs })}
            />
          )}
        />
      )}
      {tracks.length > 0 && (
        <LongGroup
          title={t('tracks', { station })}
          more={t('moreTracks')}
          items={tracks}
          row={({ track, count: used }) => (
            <Row
              key={track}
              title={t('track', { track, percent: ((100 * used) / runsWithTrack).toFixed() })}
              caption={t('share', { used: String(used), count: runsWithTrack })}
            />
          )}
        />
      )}
    </>
  );
}

/** How trains have run at the rider's From, To and favorite stations. */
export function Insights({ railway }: { railway: Railway }): ReactElement {
  const { t } = useTranslation('passport', { keyPrefix: 'insights' });
  const { fromId, toId, favorites } = useMyStations();
  const [chosenId, setChosenId] = useState<string>();
  const ids = new Set([fromId, toId, ...favorites.map(({ stationId }) => stationId)]);
  const stations = [...ids].flatMap((id) => railway.station(id) ?? []);
  const chosen = stations.find(({ id }) => id === chosenId) ?? stations[0];
  return (
    <>
      <Words preset="heading" role="heading" aria-level={2}>
        {t('title')}
      </Words>
      {chosen && stations.length > 1 && (
        <Choices
          label={t('station')}
          options={stations.map(({ id, name }) => ({ value: id, label: name }))}
          chosen={chosen.id}
          onChoose={setChosenId}
        />
      )}
      {chosen ? (
        <StationInsights key={chosen.id} id={chosen.id} name={chosen.name} />
      ) : (
        <Notice text={t('choose')} />
      )}
    </>
  );
}
