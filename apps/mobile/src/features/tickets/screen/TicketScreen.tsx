import { router, Stack, useLocalSearchParams } from 'expo-router';
import { use, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { EmptyState, Spinner } from '@/components/ui/EmptyState';
import { TicketShortcutContext } from '@/components/ui/TicketShortcut';
import { useConnectivity } from '@/platform/connectivity';
import { OfflineNotice } from '../components/OfflineNotice';
import { SwipePager } from '../components/SwipePager';
import { FullTicket } from '../components/FullTicket';
import { TicketNotes } from '../components/TicketNotes';
import { TicketPager } from '../components/TicketPager';
import { WalletActions } from '../components/WalletActions';
import { useOpenTicket } from '../hooks/useOpenTicket';
import { openActivation } from '@/lib/navigation';
import { filterOf } from '../model/ticketView';

/** A swipe across the ticket turns the page; only one from the screen's edge goes back. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export function TicketScreen(): ReactElement {
  const { t } = useTranslation('tickets');
  const openTicket = useOpenTicket(useLocalSearchParams<{ id: string }>().id);
  const offline = useConnectivity((state) => state.offline);
  const renderShortcut = use(TicketShortcutContext);
  // The first frame is the barcode's; what lies under it can follow.
  const pastFirstFrame = useDeferredValue(true, false);

  if (openTicket.kind !== 'shown') {
    return (
      <Page title={t('show.title')}>
        {openTicket.kind === 'opening' ? (
          <Spinner label={t('opening')} />
        ) : (
          <EmptyState icon="ticket-outline" title={t('show.missing')}>
            <Button label={t('show.all')} onPress={() => router.dismissTo('/tickets')} />
          </EmptyState>
        )}
      </Page>
    );
  }

  const { view, position, count, onPage } = openTicket;
  const { ticket } = view;
  const ready = view.displayStatus === 'Ready';
  const activate = ready && (
    <Button
      compact={count > 1}
      label={t('card.activate')}
      disabled={offline}
      onPress={() => openActivation([ticket.id])}
    />
  );
  return (
    <TicketShortcutContext value={filterOf(view) === 'Active' ? null : renderShortcut}>
      <Page
        title={count > 1 ? t('show.position', { place: String(position), count }) : t('show.title')}
        footer={
          count > 1 ? (
            <TicketPager position={position} count={count} onPage={onPage}>
              {activate}
            </TicketPager>
          ) : (
            activate
          )
        }
      >
        {/* Setting an option draws the whole stack again, and only iOS has this gesture. */}
        {Platform.OS === 'ios' && <Stack.Screen options={EDGE_SWIPE_ONLY} />}
        {ready && offline && <OfflineNotice />}
        {/* Nothing stands over a barcode that a conductor may be about to scan. */}
        {ready && <TicketNotes view={view} />}
        <SwipePager onPage={onPage}>
          <FullTicket key={ticket.id} view={view} />
        </SwipePager>
        {!ready && <TicketNotes view={view} />}
        {/* A pass that was sent can be sent again once the ticket has ended, which voids it. */}
        {pastFirstFrame && (filterOf(view) !== 'Expired' || ticket.walletAdded) && (
          <WalletActions key={ticket.id} ticket={ticket} />
        )}{' '}
      </Page>
    </TicketShortcutContext>
  );
}
