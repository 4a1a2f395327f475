import type { Connection } from '@rail/shared/schemas/connections';
import type { Departure } from '@rail/shared/schemas/departures';
import type { Station } from '@rail/shared/schemas/stations';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStations } from '@/api/stations';
import { useTrip } from '@/api/trips';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { joinWithDots } from '@/lib/labels';
import { expectedAt } from '@/lib/staleness';
import { useThemeColors } from '@/theme/colors';
import { radii, space } from '@/theme/scales';
import { useTicketViews } from '../hooks/useTicketViews';
import {
  findTicketToOffer,
  isPeakTrip,
  passSpansTrip,
  type PlannedTrip,
} from '../model/ticketOffer';
import { isPass, type TicketView } from '../model/ticketView';
import { ActivationNotices } from './ActivationNotices';

interface HideIfPassCoversTripProps {
  passes: TicketView[];
  trip: PlannedTrip;
  trains: Departure[];
  children: ReactElement;
}

/** Only the stops of its first and last train tell whether a pass between other stations covers a trip. */
function HideIfPassCoversTrip({
  passes,
  trip,
  trains,
  children,
}: HideIfPassCoversTripProps): ReactElement | null {
  const stations = useStations().stationIndex;
  const first = useTrip(trains[0]!.tripId).reply;
  const last = useTrip(trains.at(-1)!.tripId).reply;
  if (!first || !last) return null;
  const stops = [...first.stops, ...(trains.length > 1 ? last.stops : [])].flatMap(
    ({ stationId }) => stations?.station(stationId) ?? [],
  );
  return passes.some(({ ticket }) => passSpansTrip(ticket, trip, stops)) ? null : children;
}

interface ReadyTicketOfferProps {
  from: Station;
  to: Station | undefined;
  /** The next train that the rider can board, with the whole trip if it has a change. */
  train: (Departure & { connection?: Connection }) | undefined;
}

function OfferRow({ from, to, train }: ReadyTicketOfferProps): ReactElement | null {
  const { t } = useTranslation('tickets');
  const { ink, fill } = useThemeColors().tones.accent;
  const views = useTicketViews((state) => state.views);
  const departsMs = train && Date.parse(expectedAt(train));
  const trains: Departure[] = train ? (train.connection?.legs ?? [train]) : [];
  const peak = isPeakTrip(trains);
  const trip = useMemo(
    () => (to && departsMs ? { from, to, departsMs, peak } : null),
    [from, to, departsMs, peak],
  );
  const offer = useMemo(() => trip && findTicketToOffer(views ?? [], trip), [views, trip]);
  if (!views || !train || !trip || !offer) return null;

  const { id, product, farePeriod } = offer.ticket;
  const peakTrain = trains.find((each) => each.peak);
  const params = {
    ids: id,
    departsAt: (peakTrain ?? train).scheduledAt,
    ...(peakTrain && { peakFromId: peakTrain.stationId }),
  };
  const row = (
    <PressableScale
      onPress={() => router.navigate({ pathname: '/activate', params })}
      style={[styles.row, { backgroundColor: fill }]}
    >
      <Icon name="ticket-outline" size={20} color={ink} />
      <Text preset="captionStrong" color={ink} style={styles.label}>
        {t('offer', { ticket: joinWithDots(product, farePeriod && t(`fare.${farePeriod}`)) })}
      </Text>
      <Icon name="chevron-forward" size={18} color={ink} />
    </PressableScale>
  );
  const passes = views.filter(
    (view) =>
      view.displayStatus === 'Active' &&
      !view.otherAccount &&
      isPass(view.ticket) &&
      view.endsMs > trip.departsMs,
  );
  if (passes.length === 0) return row;
  return (
    <HideIfPassCoversTrip passes={passes} trip={trip} trains={trains}>
      {row}
    </HideIfPassCoversTrip>
  );
}

/** Offers the Ready ticket that fits the trip, and reports an activation that the rider left early. */
export function ReadyTicketOffer(props: ReadyTicketOfferProps): ReactElement {
  return (
    <>
      <ActivationNotices />
      <OfferRow {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.md,
  },
  label: { flex: 1 },
});
