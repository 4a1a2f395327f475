import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { Panel } from '@/components/Panel';
import { Words } from '@/components/Words';
import { momentText } from '@/features/departures/model/times';
import { serverNow } from '@/services/serverClock';
import { useCramped } from '@/theme/presets';
import { space } from '@/theme/scales';
import { Barcode } from '../barcode/Barcode';
import { useTicketWidth } from '../hooks/useTicketWidth';
import { filterOf, type JudgedTicket } from '../model/standing';
import { endText, productText } from '../model/wording';
import { Perforation } from './Perforation';
import { StatusBand } from './StatusBand';

/** The share of the screen's height that a square barcode may take. */
const BARCODE_SHARE = 0.38;

/** All that a conductor looks at. */
export function TicketFace({ judged }: { judged: JudgedTicket }): ReactElement {
  const { t } = useTranslation('tickets');
  const cramped = useCramped();
  const maxWidth = useTicketWidth() - 2 * space.sm;
  const maxHeight = useWindowDimensions().height * BARCODE_SHARE;
  const [revealed, setRevealed] = useState(false);
  const { ticket, standing } = judged;
  const details = [
    t('show.number', { id: ticket.operatorTicketId }),
    ticket.activatedAt &&
      t('show.activated', { moment: momentText(ticket.activatedAt, serverNow()) }),
    standing === 'Ready' && endText(judged, serverNow()),
  ].filter((detail) => typeof detail === 'string');

  return (
    <Panel flush>
      <StatusBand judged={judged} />
      <View style={styles.code}>
        {filterOf(judged) !== 'Expired' || revealed ? (
          <Barcode ticket={ticket} maxWidth={maxWidth} maxHeight={maxHeight} />
        ) : (
          <Button kind="plain" label={t('barcode.reveal')} onPress={() => setRevealed(true)} />
        )}
        {ticket.sample && (
          <Words preset="captionStrong" centered>
            {t('sample')}
          </Words>
        )}
      </View>
      <Perforation />
      <View style={styles.facts}>
        <View style={[styles.stations, !cramped && styles.sideBySide]}>
          {(['origin', 'destination'] as const).map((end) => (
            <View key={end} accessible style={!cramped && styles.half}>
              <Words preset="caption" soft>
                {t(`show.${end}`)}
              </Words>
              <Words preset="subheading">{ticket[end]}</Words>
            </View>
          ))}
        </View>
        <View>
          <Words preset="bodyStrong">{productText(ticket)}</Words>
          <View style={styles.details}>
            {details.map((detail) => (
              <Words key={detail} preset="caption" soft figures>
                {detail}
              </Words>
            ))}
          </View>
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  code: { gap: space.xs, paddingHorizontal: space.sm, paddingVertical: space.md },
  facts: { gap: space.md, padding: space.lg },
  stations: { gap: space.md },
  sideBySide: { flexDirection: 'row' },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  half: { flex: 1 },
});
