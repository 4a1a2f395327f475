import type { ServiceAlert } from '@rail/shared/schemas/alerts';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Divider } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import type { StationIndex } from '@/api/stations';
import { joinWithDots } from '@/lib/labels';
import { formatDateTime } from '@/lib/times';
import { serverNow } from '@/storage/serverClock';
import { useIsNarrow } from '@/theme/typography';
import { useThemeColors } from '@/theme/colors';
import { radii, space } from '@/theme/scales';
import { AlertText } from './AlertText';

interface AlertBannerProps {
  alerts: ServiceAlert[];
  stationIndex: StationIndex;
}

/** The first alert's headline. A tap shows every alert in full. */
export function AlertBanner({ alerts, stationIndex }: AlertBannerProps): ReactElement | null {
  const { t } = useTranslation('departures');
  const { ink, fill } = useThemeColors().tones.warning;
  const narrow = useIsNarrow();
  const [open, setOpen] = useState(false);
  const [first] = alerts;
  if (!first) return null;
  const start = first.upcoming && first.startsAt && formatDateTime(first.startsAt, serverNow());
  const headline = joinWithDots(
    start && t('alerts.from', { time: start }),
    first.text.split('\n')[0],
  );
  const title = t('alerts.banner', { count: alerts.length });
  return (
    <>
      <PressableScale
        aria-label={`${title}: ${headline}`}
        onPress={() => setOpen(true)}
        style={[styles.banner, { backgroundColor: fill }]}
      >
        <Icon name="warning" size={20} color={ink} />
        <Text preset="caption" color={ink} numberOfLines={2} style={styles.fill}>
          <Text preset="captionStrong" color={ink}>
            {title}
          </Text>
          {!narrow && `: ${headline}`}
        </Text>
        {!narrow && <Icon name="chevron-forward" size={18} color={ink} />}
      </PressableScale>
      {open && (
        <Sheet title={t('alerts.title')} onClose={() => setOpen(false)}>
          {alerts.map((alert, index) => (
            <Fragment key={alert.id}>
              {index > 0 && <Divider />}
              <AlertText alert={alert} stationIndex={stationIndex} />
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
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.md,
  },
  fill: { flex: 1 },
});
