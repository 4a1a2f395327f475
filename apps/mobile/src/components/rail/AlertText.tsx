import type { ServiceAlert } from '@rail/shared/schemas/alerts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { StationIndex } from '@/api/stations';
import { serverNow } from '@/storage/serverClock';
import { space } from '@/theme/scales';
import { joinWithDots } from '@/lib/labels';
import { formatDateTime } from '@/lib/times';
import { BadgeRow, LineBadge } from './Badges';

/** Longer than this, a first line is a paragraph and not a headline. */
const MAX_HEADLINE_LENGTH = 140;

/** One alert in full, with the lines, stations and times that it is about. */
export function AlertText({
  alert,
  stationIndex,
}: {
  alert: ServiceAlert;
  stationIndex: StationIndex;
}): ReactElement {
  const { t } = useTranslation('departures');
  const [headline = '', ...rest] = alert.text.split('\n');
  const body = rest.join('\n').trim();
  const scope = joinWithDots(
    alert.stationIds.map(stationIndex.stationName).join(', '),
    alert.startsAt && t('alerts.from', { time: formatDateTime(alert.startsAt, serverNow()) }),
    alert.endsAt && t('alerts.until', { time: formatDateTime(alert.endsAt, serverNow()) }),
    alert.lastKnownAt &&
      t('status.lastKnown', { time: formatDateTime(alert.lastKnownAt, serverNow()) }),
  );
  return (
    <View style={styles.alert}>
      {alert.lineIds.length > 0 && (
        <BadgeRow>
          {alert.lineIds.map((id) => (
            <LineBadge key={id} line={stationIndex.line(id)} />
          ))}
        </BadgeRow>
      )}
      <View accessible role="article" aria-label={alert.spokenText} style={styles.alert}>
        <Text preset={headline.length > MAX_HEADLINE_LENGTH ? 'body' : 'bodyStrong'} selectable>
          {headline}
        </Text>
        {body !== '' && <Text selectable>{body}</Text>}
      </View>
      {scope !== '' && (
        <Text preset="caption" secondary>
          {scope}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ alert: { gap: space.sm } });
