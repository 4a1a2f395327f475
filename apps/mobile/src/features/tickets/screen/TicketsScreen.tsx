import { useFocusEffect } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Page, useBottomPadding } from '@/components/ui/Page';
import { Card, GroupTitle } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/EmptyState';
import { space } from '@/theme/scales';
import { ActivationNotices } from '../components/ActivationNotices';
import { hideActiveTicketBar } from '../components/ActiveTicketBar';
import { ActiveTicketButton } from '../components/ActiveTicketButton';
import { NoTickets } from '../components/NoTickets';
import { TicketCard } from '../components/TicketCard';
import { TicketHeading } from '../components/TicketHeading';
import { TicketsHeader } from '../components/TicketsHeader';
import { TicketsNotice } from '../components/TicketsNotice';
import { WalletActions } from '../components/WalletActions';
import { useStatusCheck } from '../hooks/useStatusCheck';
import { useTicketList } from '../hooks/useTicketList';
import { syncTickets } from '../hooks/useTicketSync';
import { ExpiryNoticeSettings } from '../notices/ExpiryNoticeSettings';
import { openActivation } from '@/lib/navigation';

/** Room at the end of the list for the selection's bar. */
const SELECTION_BAR_HEIGHT = 96;

/** `notices` come from other features. */
export function TicketsScreen({ notices }: { notices?: ReactNode }): ReactElement {
  const { t } = useTranslation('tickets');
  const list = useTicketList();
  const { all, shown, filter, selected, offline } = list;
  const bottomInset = useBottomPadding();
  const [walletId, setWalletId] = useState<string>();
  const walletView = all?.find(({ ticket }) => ticket.id === walletId);
  const [refreshing, setRefreshing] = useState(false);
  useFocusEffect(hideActiveTicketBar);
  const topView = shown[0]?.views[0];
  const viewWithBarcode = topView?.displayStatus === 'Active' ? topView : undefined;
  useStatusCheck(viewWithBarcode);

  function refresh(): void {
    setRefreshing(true);
    void syncTickets().finally(() => setRefreshing(false));
  }

  // Under an Active card, so that no notice can push its barcode behind the tab bar.
  const noticesFollowCard = viewWithBarcode !== undefined;
  const allNotices = (
    <>
      {notices}
      {list.notices.map((notice) => (
        <TicketsNotice key={notice.kind} notice={notice} />
      ))}
    </>
  );

  return (
    <Page
      fixed
      title={t('title')}
      actions={
        <>
          <IconButton
            raised
            icon="refresh"
            label={t('refresh')}
            disabled={refreshing}
            onPress={refresh}
          />
          <ActiveTicketButton />
        </>
      }
    >
      <FlatList
        data={shown}
        keyExtractor={({ key }) => key}
        initialNumToRender={4}
        windowSize={5}
        refreshing={refreshing}
        onRefresh={refresh}
        contentContainerStyle={[
          styles.cards,
          { paddingBottom: bottomInset + (selected.length > 0 ? SELECTION_BAR_HEIGHT : 0) },
        ]}
        ListHeaderComponent={
          <TicketsHeader list={list}>
            <ActivationNotices />
            {!noticesFollowCard && allNotices}
          </TicketsHeader>
        }
        ListFooterComponent={shown.length > 0 ? <ExpiryNoticeSettings /> : null}
        ListEmptyComponent={
          all ? (
            <NoTickets filter={all.length > 0 ? filter : 'All'} />
          ) : (
            <Spinner label={t('opening')} />
          )
        }
        renderItem={({ item: { views, total }, index }) => {
          const view = views[0]!;
          return (
            <View style={styles.item}>
              {view.otherAccount && !shown[index - 1]?.views[0]?.otherAccount && (
                <GroupTitle>{t('otherAccount.group')}</GroupTitle>
              )}
              <TicketCard
                view={view}
                notesView={views.find(({ ticket }) => ticket.setback) ?? view}
                rides={total ? views : undefined}
                ridesLeft={total ? t('card.ridesLeft', { count: views.length, total }) : undefined}
                isFirst={index === 0}
                selected={selected.includes(view.ticket.id)}
                selecting={selected.length > 0}
                offline={offline}
                onToggle={list.toggle}
                onWallet={setWalletId}
              />
              {index === 0 && noticesFollowCard && allNotices}
            </View>
          );
        }}
      />
      {selected.length > 0 && (
        <Card flush style={[styles.selection, { bottom: bottomInset - space.sm }]}>
          <IconButton icon="close" label={t('card.clear')} onPress={list.clearSelection} />
          <View style={styles.fill}>
            <Button
              label={t('card.activateSelected', { count: selected.length })}
              disabled={offline}
              onPress={() => openActivation(selected)}
            />
          </View>
        </Card>
      )}
      {walletView && (
        <Sheet title={t('wallet.title')} onClose={() => setWalletId(undefined)}>
          <TicketHeading ticket={walletView.ticket} />
          <WalletActions view={walletView} onLeave={() => setWalletId(undefined)} />
        </Sheet>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md, paddingHorizontal: space.xl, paddingTop: space.xs },
  item: { gap: space.md },
  selection: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
  },
  fill: { flex: 1 },
});
