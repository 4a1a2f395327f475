import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button, GlyphButton } from '@/components/Button';
import { Page, useFootRoom } from '@/components/Page';
import { Panel } from '@/components/Panel';
import { Sheet } from '@/components/Sheet';
import { Waiting } from '@/components/Vacancy';
import { space } from '@/theme/scales';
import { NoTickets } from '../components/NoTickets';
import { TicketCard } from '../components/TicketCard';
import { TicketHeading } from '../components/TicketHeading';
import { TicketsHeader } from '../components/TicketsHeader';
import { WalletActions } from '../components/WalletActions';
import { useTicketList } from '../hooks/useTicketList';
import { syncTickets } from '../hooks/useTicketSync';
import { openActivation } from '../links';

/** Room at the end of the list for the selection's bar. */
const SELECTION_ROOM = 96;

/** `notices` come from other features, and stand above the cards. */
export function TicketsScreen({ notices }: { notices?: ReactNode }): ReactElement {
  const { t } = useTranslation('tickets');
  const list = useTicketList();
  const { all, shown, filter, selected, offline } = list;
  const footRoom = useFootRoom();
  const [walletId, setWalletId] = useState<string>();
  const forWallet = all?.find(({ ticket }) => ticket.id === walletId)?.ticket;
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
        <GlyphButton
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
          { paddingBottom: footRoom + (selected.length > 0 ? SELECTION_ROOM : 0) },
        ]}
        ListHeaderComponent={<TicketsHeader list={list}>{notices}</TicketsHeader>}
        ListEmptyComponent={
          all ? (
            <NoTickets filter={all.length > 0 ? filter : 'All'} />
          ) : (
            <Waiting label={t('opening')} />
          )
        }
        renderItem={({ item, index }) => (
          <TicketCard
            judged={item}
            leading={index === 0}
            selected={selected.includes(item.ticket.id)}
            selecting={selected.length > 0}
            offline={offline}
            onToggle={list.toggle}
            onWallet={setWalletId}
          />
        )}
      />
      {selected.length > 0 && (
        <Panel flush style={[styles.selection, { bottom: footRoom - space.md }]}>
          <GlyphButton icon="close" label={t('card.clear')} onPress={list.clearSelection} />
          <View style={styles.fill}>
            <Button
              label={t('card.activateSelected', { count: selected.length })}
              disabled={offline}
              onPress={activateSelected}
            />
          </View>
        </Panel>
      )}
      {forWallet && (
        <Sheet title={t('wallet.title')} onClose={() => setWalletId(undefined)}>
          <TicketHeading ticket={forWallet} />
          <WalletActions ticket={forWallet} onLeave={() => setWalletId(undefined)} />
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
