import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Page, useBottomPadding } from '@/components/ui/Page';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/EmptyState';
import { space } from '@/theme/scales';
import { NoTickets } from '../components/NoTickets';
import { TicketCard } from '../components/TicketCard';
import { TicketHeading } from '../components/TicketHeading';
import { TicketsHeader } from '../components/TicketsHeader';
import { WalletActions } from '../components/WalletActions';
import { useTicketList } from '../hooks/useTicketList';
import { syncTickets } from '../hooks/useTicketSync';
import { openActivation } from '@/lib/navigation';

/** Room at the end of the list for the selection's bar. */
const SELECTION_BAR_HEIGHT = 96;

/** `notices` come from other features, and stand above the cards. */
export function TicketsScreen({ notices }: { notices?: ReactNode }): ReactElement {
  const { t } = useTranslation('tickets');
  const list = useTicketList();
  const { all, shown, filter, selected, offline } = list;
  const bottomInset = useBottomPadding();
  const [walletId, setWalletId] = useState<string>();
  const walletTicket = all?.find(({ ticket }) => ticket.id === walletId)?.ticket;
  const [refreshing, setRefreshing] = useState(false);

  function refresh(): void {
    setRefreshing(true);
    void syncTickets().finally(() => setRefreshing(false));
  }

  function activateSelected(): void {
    openActivation(selected);
    list.clearSelection();
  }

  return (
    <Page
      fixed
      title={t('title')}
      actions={
        <IconButton
          raised
          icon="refresh"
          label={t('refresh')}
          disabled={refreshing}
          onPress={refresh}
        />
      }
    >
      <FlatList
        data={shown}
        keyExtractor={({ ticket }) => ticket.operatorTicketId}
        initialNumToRender={4}
        windowSize={5}
        refreshing={refreshing}
        onRefresh={refresh}
        contentContainerStyle={[
          styles.cards,
          { paddingBottom: bottomInset + (selected.length > 0 ? SELECTION_BAR_HEIGHT : 0) },
        ]}
        ListHeaderComponent={<TicketsHeader list={list}>{notices}</TicketsHeader>}
        ListEmptyComponent={
          all ? (
            <NoTickets filter={all.length > 0 ? filter : 'All'} />
          ) : (
            <Spinner label={t('opening')} />
          )
        }
        renderItem={({ item, index }) => (
          <TicketCard
            view={item}
            isFirst={index === 0}
            selected={selected.includes(item.ticket.id)}
            selecting={selected.length > 0}
            offline={offline}
            onToggle={list.toggle}
            onWallet={setWalletId}
          />
        )}
      />
      {selected.length > 0 && (
        <Card flush style={[styles.selection, { bottom: bottomInset - space.md }]}>
          <IconButton icon="close" label={t('card.clear')} onPress={list.clearSelection} />
          <View style={styles.fill}>
            <Button
              label={t('card.activateSelected', { count: selected.length })}
              disabled={offline}
              onPress={activateSelected}
            />
          </View>
        </Card>
      )}
      {walletTicket && (
        <Sheet title={t('wallet.title')} onClose={() => setWalletId(undefined)}>
          <TicketHeading ticket={walletTicket} />
          <WalletActions ticket={walletTicket} onLeave={() => setWalletId(undefined)} />
        </Sheet>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md, paddingHorizontal: space.xl, paddingTop: space.xs },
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
