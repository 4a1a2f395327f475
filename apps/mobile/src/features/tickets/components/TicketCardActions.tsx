import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/theme/typography';
import { useThemeColors } from '@/theme/colors';
import { space } from '@/theme/scales';
import { openActivation } from '@/lib/navigation';
import { ticketActivator } from '../activation/activatorInstance';
import { ticketFilterOf, type TicketView } from '../model/ticketView';
import { ticketNameText } from '../model/ticketText';
import { walletStatusOf } from '../model/walletPass';
import { openBuyScreen } from '../navigation';
import { OtherAccountActions } from './OtherAccountActions';
import { Perforation } from './Perforation';

export interface TicketCardActionsProps {
  view: TicketView;
  /** For a stack, all of its rides. */
  rides?: TicketView[];
  selected: boolean;
  /** Some ticket is selected, so the one Activate on screen is the selection's. */
  selecting: boolean;
  offline: boolean;
  onToggle: (id: string) => void;
  onWallet: (id: string) => void;
}

function UsableTicketActions(props: TicketCardActionsProps): ReactElement {
  const { t } = useTranslation('tickets');
  const { accent } = useThemeColors();
  const narrow = useIsNarrow();
  const { view, selected, selecting } = props;
  const { ticket } = view;
  const ready = view.displayStatus === 'Ready';
  return (
    <>
      {ready ? (
        <PressableScale
          role="checkbox"
          aria-checked={selected}
          aria-label={t('card.selectThis', { ticket: ticketNameText(ticket) })}
          onPress={() => props.onToggle(ticket.id)}
          style={styles.select}
        >
          <Icon name={selected ? 'checkbox' : 'square-outline'} size={24} color={accent} />
          <Text preset="captionStrong">{t('card.select')}</Text>
        </PressableScale>
      ) : (
        <Text preset="caption" secondary tabular style={styles.number}>
          {t('show.number', { id: ticket.operatorTicketId })}
        </Text>
      )}
      {!(ready && selecting) && (
        <IconButton
          icon="wallet-outline"
          label={t(walletStatusOf(view) === 'outdated' ? 'wallet.update' : 'wallet.add')}
          onPress={() => props.onWallet(ticket.id)}
        />
      )}
      {ready && !selecting && (
        <Button
          compact
          label={t('card.activate')}
          disabled={props.offline}
          onPress={() => openActivation([ticket.id])}
          style={narrow && styles.whole}
        />
      )}
    </>
  );
}

/** The foot of a card: what can be done with the ticket. */
export function TicketCardActions(props: TicketCardActionsProps): ReactElement {
  const { t } = useTranslation('tickets');
  const { view, rides = [view] } = props;
  const { ticket } = view;

  function renderActions(): ReactElement {
    if (view.otherAccount)
      return (
        <View style={styles.whole}>
          <OtherAccountActions tickets={rides.map((ride) => ride.ticket)} />
        </View>
      );
    if (view.displayStatus === 'Waiting')
      return (
        <Button
          compact
          kind="outline"
          label={t('card.stop')}
          onPress={() => ticketActivator.stop([ticket.id])}
          style={styles.whole}
        />
      );
    if (ticketFilterOf(view) === 'Expired')
      return (
        <Button
          compact
          kind="plain"
          icon="card-outline"
          label={t('buyAgain')}
          onPress={() => openBuyScreen(ticket)}
          style={styles.whole}
        />
      );
    return <UsableTicketActions {...props} />;
  }

  return (
    <>
      <Perforation />
      <View style={styles.actions}>{renderActions()}</View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  select: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
  },
  whole: { width: '100%' },
  number: { flex: 1 },
});
