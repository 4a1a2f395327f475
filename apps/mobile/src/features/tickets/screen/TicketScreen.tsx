import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { Vacancy, Waiting } from '@/components/Vacancy';
import { useConnectivity } from '@/services/connectivity';
import { OfflineNotice } from '../components/OfflineNotice';
import { Swipe } from '../components/Swipe';
import { TicketFace } from '../components/TicketFace';
import { TicketNotes } from '../components/TicketNotes';
import { TicketPager } from '../components/TicketPager';
import { WalletActions } from '../components/WalletActions';
import { useShownTicket } from '../hooks/useShownTicket';
import { openActivation } from '../links';
import { filterOf } from '../model/standing';

/** A swipe across the ticket turns the page; only one from the screen's edge goes back. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export function TicketScreen(): ReactElement {
  const { t } = useTranslation('tickets');
  const shown = useShownTicket(useLocalSearchParams<{ id: string }>().id);
  const offline = useConnectivity((state) => state.offline);
  // The first frame is the barcode's; what lies under it can follow.
  const pastFirstFrame = useDeferredValue(true, false);

  if (shown.kind !== 'shown') {
    return (
      <Page title={t('show.title')}>
        {shown.kind === 'opening' ? (
          <Waiting label={t('opening')} />
        ) : (
          <Vacancy icon="ticket-outline" title={t('show.missing')}>
            <Button label={t('show.all')} onPress={() => router.dismissTo('/tickets')} />
          </Vacancy>
        )}
      </Page>
    );
  }

  const { judged, place, count, turn } = shown;
  const { ticket } = judged;
  const ready = judged.standing === 'Ready';
  const activate = ready && (
    <Button
      compact={count > 1}
      label={t('card.activate')}
      disabled={offline}
      onPress={() => openActivation([ticket.id])}
    />
  );
  return (
    <Page
      title={count > 1 ? t('show.position', { place: String(place), count }) : t('show.title')}
      footer={
        count > 1 ? (
          <TicketPager place={place} count={count} turn={turn}>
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
      {ready && <TicketNotes judged={judged} />}
      <Swipe onTurn={turn}>
        <TicketFace key={ticket.id} judged={judged} />
      </Swipe>
      {!ready && <TicketNotes judged={judged} />}
      {/* A pass that was sent can be sent again once the ticket has ended, which voids it. */}
      {pastFirstFrame && (filterOf(judged) !== 'Expired' || ticket.walletAdded) && (
        <WalletActions key={ticket.id} ticket={ticket} />
      )}
    </Page>
  );
}
