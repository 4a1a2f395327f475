import type { ServiceAlert } from '@rail/shared/calls/alerts';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { Hairline } from '@/components/Panel';
import { Sheet } from '@/components/Sheet';
import { Touch } from '@/components/Touch';
import { Words } from '@/components/Words';
import type { Railway } from '@/services/railway';
import { useCramped } from '@/theme/presets';
import { useRoles } from '@/theme/roles';
import { corner, space } from '@/theme/scales';
import { AlertText } from './AlertText';

interface AlertBannerProps {
  alerts: ServiceAlert[];
  railway: Railway;
}

/** The first alert's headline. A tap shows every alert in full. */
export function AlertBanner({ alerts, railway }: AlertBannerProps): ReactElement | null {
  const { t } = useTranslation('departures');
  const { ink, fill } = useRoles().tones.warning;
  const cramped = useCramped();
  const [open, setOpen] = useState(false);
  const headline = alerts[0]?.text.split('\n')[0];
  if (headline === undefined) return null;
  const title = t('alerts.banner', { count: alerts.length });
  return (
    <>
      <Touch
        aria-label={`${title}: ${headline}`}
        onPress={() => setOpen(true)}
        style={[styles.banner, { backgroundColor: fill }]}
      >
        <Glyph name="warning" size={20} color={ink} />
        <Words preset="caption" color={ink} numberOfLines={2} style={styles.fill}>
          <Words preset="captionStrong" color={ink}>
            {title}
          </Words>
          {!cramped && `: ${headline}`}
        </Words>
        <Glyph name="chevron-forward" size={18} color={ink} />
      </Touch>
      {open && (
        <Sheet title={t('alerts.title')} onClose={() => setOpen(false)}>
          {alerts.map((alert, index) => (
            <Fragment key={alert.id}>
              {index > 0 && <Hairline />}
              <AlertText alert={alert} railway={railway} />
            </Fragment>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: corner.md,
  },
  fill: { flex: 1 },
});
