import { router, Stack, useLocalSearchParams } from 'expo-router';
import { use, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { EmptyState, Spinner } from '@/components/ui/EmptyState';
import { TicketShortcutContext } from '@/components/ui/TicketShortcut';
import { useConnectivity } from '@/platform/connectivity';
import { useSession } from '@/storage/session';
import { OfflineNotice } from '../components/OfflineNotice';
import { OtherAccountActions } from '../components/OtherAccountActions';
import { SwipePager } from '../components/SwipePager';
import { FullTicket } from '../components/FullTicket';
import { TicketNotes } from '../components/TicketNotes';
import { TicketPager } from '../components/TicketPager';
import { WalletActions } from '../components/WalletActions';
import { useOpenTicket } from '../hooks/useOpenTicket';
import { openActivation } from '@/lib/navigation';
import { revealedBarcodeText } from '../model/ticketText';
import { canActivate, ticketFilterOf } from '../model/ticketView';
import { openBuyScreen } from '../navigation';

/** A swipe across the ticket turns the page; only one from the screen's edge goes back. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export function TicketScreen(): ReactElement {
  const { t } = useTranslation('tickets');
  const openTicket = useOpenTicket(useLocalSearchParams<{ id: string }>().id);
  const offline = useConnectivity((state) => state.offline);
  const signedOut = useSession(({ token }) => token === null);
  const renderShortcut = use(TicketShortcutContext);
  const [revealedKey, setRevealedKey] = useState<string>();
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
  const ready = canActivate(view);
  const revealKey = `${ticket.id} ${view.displayStatus}`;
  const revealed = revealedKey === revealKey;
  const activate = ready && (
    <Button
      compact={count > 1}
      label={t('card.activate')}
      disabled={offline}
      onPress={() => openActivation([ticket.id])}
    />
  );
  const controls =
    count > 1 ? (
      <TicketPager position={position} count={count} onPage={onPage}>
        {activate}
      </TicketPager>
    ) : (
      activate
    );
  // In the footer, so that the barcode cannot be scrolled into view without it.
  const invalidNotice = revealed && (
    <Notice tone="warning" icon="warning" text={revealedBarcodeText(view)} />
  );
  return (
    <TicketShortcutContext
      value={ticketFilterOf(view) === 'Active' && !view.otherAccount ? null : renderShortcut}
    >
      <Page
        title={
          count > 1 ? t('show.position', { position: String(position), count }) : t('show.title')
        }
        footer={
          (invalidNotice || controls) && (
            <>
              {invalidNotice}
              {controls}
            </>
          )
        }
      >
        {/* Setting an option draws the whole stack again, and only iOS has this gesture. */}
        {Platform.OS === 'ios' && <Stack.Screen options={EDGE_SWIPE_ONLY} />}
        {ready && offline && <OfflineNotice />}
        {/* No notice goes above a barcode that a conductor may be about to scan. */}
        {ready && <TicketNotes view={view} />}
        <SwipePager onPage={onPage}>
          <FullTicket
            key={ticket.id}
            view={view}
            revealed={revealed}
            onReveal={() => setRevealedKey(revealKey)}
          />
        </SwipePager>
        {!ready && <TicketNotes view={view} />}
        {signedOut && ticketFilterOf(view) !== 'Expired' && (
          <Notice icon="person-circle" text={t('note.signedOut')} />
        )}
        {view.otherAccount && <OtherAccountActions tickets={[ticket]} />}
        {pastFirstFrame && !view.otherAccount && (
          <>
            {/* A pass that was sent can be sent again once the ticket has ended, which voids it. */}
            {(ticketFilterOf(view) !== 'Expired' || ticket.walletAdded) && (
              <WalletActions key={ticket.id} view={view} />
            )}
            <Button
              compact
              kind="plain"
              icon="card-outline"
              label={t('buyAgain')}
              onPress={() => openBuyScreen(ticket)}
            />
          </>
        )}
      </Page>
    </TicketShortcutContext>
  );
}
