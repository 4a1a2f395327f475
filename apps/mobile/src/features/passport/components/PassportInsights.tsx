import { dayTimetableReply } from '@rail/shared/schemas/departures';
import { insightsReply } from '@rail/shared/schemas/history';
import type { Station } from '@rail/shared/schemas/stations';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useMyStations } from '@/storage/useMyStations';
import type { StationIndex } from '@/api/stations';
import { useApiResource } from '@/api/resource';

import { trainName } from '@/components/rail/trainLabels';
import { joinWithDots } from '@/lib/labels';
import { formatTime } from '@/lib/times';
import { useMyTrainLegs } from '@/storage/myTrain';
import { ownTrainsFirst } from '../model/insights';
import { usePassportEntries } from '../passportStore';
import { ExpandableRowGroup } from './ExpandableRowGroup';

/** The reply's times have no date, and `formatTime` expects one. */
const ANY_DATE = '2000-01-01';

function StationInsights({ id, name: station }: Pick<Station, 'id' | 'name'>): ReactElement {
  const { t } = useTranslation('passport', { keyPrefix: 'insights' });
  const { reply, error } = useApiResource({
    schema: insightsReply,
    url: `/v1/stations/${encodeURIComponent(id)}/insights`,
    staleTimeMs: 600_000,
  });
  const { fromId, toId } = useMyStations();
  const otherEndId = id === fromId ? toId : id === toId ? fromId : undefined;
  const { reply: day } = useApiResource({
    schema: dayTimetableReply,
    url: `/v1/stations/${encodeURIComponent(id)}/timetable`,
    params: { to: otherEndId },
    staleTimeMs: 600_000,
    enabled: otherEndId !== undefined,
  });
  const ridden = [...usePassportEntries(), ...useMyTrainLegs()];
  if (!reply) return <QueryFallback error={error} failed={t('failed')} loading={t('loading')} />;
  const { trains, tracks } = reply;
  const runsWithTrack = tracks.reduce((sum, { count }) => sum + count, 0);
  return (
    <>
      {trains.length + tracks.length === 0 && <Notice text={t('none', { station })} />}
      {trains.length > 0 && (
        <ExpandableRowGroup
          title={t('lateness', { station })}
          more={t('moreTrains')}
          items={ownTrainsFirst(trains, ridden, day?.departures ?? [])}
          row={({ tripNumber, time, destination, medianDelayMin: count, lateRuns, runs }) => (
            <Row
              key={`${tripNumber} ${time} ${destination}`}
              title={joinWithDots(
                time &&
                  t(destination ? 'train' : 'time', {
                    time: formatTime(`${ANY_DATE}T${time}`),
                    destination: destination ?? '',
                  }),
                trainName({ tripNumber }),
              )}
              caption={`${t(count > 0 ? 'usuallyLate' : 'usuallyPunctual', { count })}\n${t('sample', { late: String(lateRuns), count: runs })}`}
            />
          )}
        />
      )}
      {tracks.length > 0 && (
        <ExpandableRowGroup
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
export function PassportInsights({ stationIndex }: { stationIndex: StationIndex }): ReactElement {
  const { t } = useTranslation('passport', { keyPrefix: 'insights' });
  const { fromId, toId, favorites } = useMyStations();
  const [selectedId, setSelectedId] = useState<string>();
  const ids = new Set([fromId, toId, ...favorites.map(({ stationId }) => stationId)]);
  const stations = [...ids].flatMap((id) => stationIndex.station(id) ?? []);
  const selected = stations.find(({ id }) => id === selectedId) ?? stations[0];
  return (
    <>
      <Text preset="heading" role="heading" aria-level={2}>
        {t('title')}
      </Text>
      {selected && stations.length > 1 && (
        <ChipGroup
          label={t('station')}
          options={stations.map(({ id, name }) => ({ value: id, label: name }))}
          selected={selected.id}
          onSelect={setSelectedId}
        />
      )}
      {selected ? (
        <StationInsights key={selected.id} id={selected.id} name={selected.name} />
      ) : (
        <Notice text={t('choose')} />
      )}
    </>
  );
}
