import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useConnectivity } from '@/platform/connectivity';
import { RequestError, errorText } from '@/api/errors';
import { useSession } from '@/storage/session';
import { useTicketing } from '@/api/ticketing';
import { space } from '@/theme/scales';
import { useWalletPass } from '../hooks/useWalletPass';
import type { StoredTicket } from '../model/storedTicket';

interface WalletActionsProps {
  ticket: StoredTicket;
  /** Called before going to sign-in. */
  onLeave?: () => void;
}

/** The system never says whether a pass was kept, so the button stays after it has been sent. */
export function WalletActions({ ticket, onLeave }: WalletActionsProps): ReactElement {
  const { t } = useTranslation('tickets');
  const offline = useConnectivity((state) => state.offline);
  const signedOut = useSession(({ token }) => token === null);
  const available = useTicketing()?.wallet ?? true;
  const { mutate, isPending, variables: method, error } = useWalletPass(ticket);
  // The pass is asked for as bytes, so a refusal is known by its status alone.
  const status = error instanceof RequestError ? error.status : undefined;

  if (!available || status === 409) return <Notice icon="wallet" text={t('wallet.unavailable')} />;

  function signIn(): void {
    onLeave?.();
    router.navigate('/sign-in');
  }

  return (
    <View style={styles.actions}>
      {error && !signedOut && (
        <Notice
          tone="danger"
          icon="alert-circle"
          text={status === 404 ? t('wallet.notHeld') : errorText(error)}
        />
      )}
      {ticket.walletAdded && !error && (
        <Notice tone="accent" icon="wallet" title={t('wallet.sent')} text={t('wallet.sentText')} />
      )}
      <Button
        compact
        kind="outline"
        icon="wallet-outline"
        label={t(signedOut ? 'wallet.signIn' : 'wallet.add')}
        disabled={offline || (isPending && method !== 'file')}
        busy={isPending && method === 'file'}
        onPress={signedOut ? signIn : () => mutate('file')}
      />
      {Platform.OS === 'ios' && !signedOut && (
        <Button
          compact
          kind="plain"
          icon="compass-outline"
          label={t('wallet.safari')}
          disabled={offline || isPending}
          onPress={() => mutate('safari')}
        />
      )}
      {offline && (
        <Text preset="caption" secondary centered>
          {t('wallet.offline')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: space.sm } });
