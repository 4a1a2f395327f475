import type { ServiceAlert } from '@rail/shared/calls/alerts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Words } from '@/components/Words';
import type { Railway } from '@/services/railway';
import { serverNow } from '@/services/serverClock';
import { space } from '@/theme/scales';
import { dotted } from '../model/labels';
import { momentText } from '../model/times';
import { Badges, LineBadge } from './Badges';

/** Longer than this, a first line is a paragraph and not a headline. */
const HEADLINE_CHARACTERS = 140;

/** One alert in full, with the lines, stations and times that it is about. */
export function AlertText({
  alert,
  railway,
}: {
  alert: ServiceAlert;
  railway: Railway;
}): ReactElement {
  const { t } = useTranslation('departures');
  const [headline = '', ...rest] = alert.text.split('\n');
  const body = rest.join('\n').trim();
  const scope = dotted(
    alert.stationIds.map(railway.stationName).join(', '),
    alert.startsAt && t('alerts.from', { time: momentText(alert.startsAt, serverNow()) }),
    alert.endsAt && t('alerts.until', { time: momentText(alert.endsAt, serverNow()) }),
  );
  return (
    <View style={styles.alert}>
      {alert.lineIds.length > 0 && (
        <Badges>
          {alert.lineIds.map((id) => (
            <LineBadge key={id} line={railway.line(id)} />
          ))}
        </Badges>
      )}
      <View accessible role="article" aria-label={alert.spokenText} style={styles.alert}>
        <Words preset={headline.length > HEADLINE_CHARACTERS ? 'body' : 'bodyStrong'} selectable>
          {headline}
        </Words>
        {body !== '' && <Words selectable>{body}</Words>}
      </View>
      {scope !== '' && (
        <Words preset="caption" soft>
          {scope}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ alert: { gap: space.sm } });
