import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Text } from '@/components/ui/Text';
import { useEmailDraft } from '@/storage/emailDraft';
import { space } from '@/theme/scales';
import type { StoredTicket } from '../model/storedTicket';
import { ticketStore } from '../storedTickets';

/** The current session goes on until the other account has signed in. */
function switchAccount(): void {
  useEmailDraft.setState('');
  router.navigate('/sign-in');
}

/** What a rider can do about tickets that are on this phone, but not in their account. */
export function OtherAccountActions({
  tickets,
}: {
  tickets: readonly StoredTicket[];
}): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'otherAccount' });
  const [removing, setRemoving] = useState(false);
  const count = tickets.length;
  return (
    <View style={styles.block}>
      <Text preset="caption">{t('text', { count })}</Text>
      <View style={styles.row}>
        <Button
          compact
          kind="outline"
          label={t('switch')}
          onPress={switchAccount}
          style={styles.grow}
        />
        <Button
          compact
          kind="outline"
          label={t('recover')}
          onPress={() => router.navigate('/recover')}
          style={styles.grow}
        />
      </View>
      <Button compact kind="plain" label={t('remove')} onPress={() => setRemoving(true)} />
      {removing && (
        <ConfirmSheet
          title={t('removeTitle', { count })}
          paragraphs={[t('removeText'), t('removeUndo')]}
          confirmLabel={t('removeConfirm')}
          onConfirm={() => ticketStore.remove(tickets.map((ticket) => ticket.operatorTicketId))}
          onClose={() => setRemoving(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  grow: { flexGrow: 1 },
});
