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
import { ticketFilterOf, type TicketView } from '../model/ticketView';
import { walletStatusOf } from '../model/walletPass';

/** Apple documents the link. Other systems know only the file. */
const MAIN_METHOD = Platform.OS === 'ios' ? 'link' : 'share';

const STATUS_TONES = { sent: 'accent', shared: 'neutral', outdated: 'warning' } as const;

interface WalletActionsProps {
  view: TicketView;
  /** Called before going to sign-in. */
  onLeave?: () => void;
}

/** The system never says whether a pass was kept, so the button stays after it has been sent. */
export function WalletActions({ view, onLeave }: WalletActionsProps): ReactElement {
  const { t } = useTranslation('tickets');
  const offline = useConnectivity((state) => state.offline);
  const signedOut = useSession(({ token }) => token === null);
  const available = useTicketing()?.wallet ?? true;
  const { mutate, isPending, variables: method, error } = useWalletPass(view);
  const walletStatus = walletStatusOf(view);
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
      {walletStatus && !error && (
        <Notice
          tone={STATUS_TONES[walletStatus]}
          icon="wallet"
          title={t(`wallet.${walletStatus}`)}
          text={t(`wallet.${walletStatus}Text`)}
        />
      )}
      <View style={styles.buttons}>
        <Button
          compact
          kind="outline"
          icon="wallet-outline"
          label={t(
            signedOut
              ? 'wallet.signIn'
              : walletStatus === 'outdated'
                ? 'wallet.update'
                : 'wallet.add',
          )}
          disabled={offline || (isPending && method !== MAIN_METHOD)}
          busy={isPending && method === MAIN_METHOD}
          onPress={signedOut ? signIn : () => mutate(MAIN_METHOD)}
          style={styles.main}
        />
        {MAIN_METHOD === 'link' && !signedOut && (
          <Button
            compact
            kind="plain"
            icon="share-outline"
            label={t('wallet.share')}
            disabled={offline || isPending}
            onPress={() => mutate('share')}
          />
        )}
      </View>
      {!offline && ticketFilterOf(view) === 'Ready' && (
        <Text preset="caption" secondary centered>
          {t('wallet.noBarcodeYet')}
        </Text>
      )}
      {offline && (
        <Text preset="caption" secondary centered>
          {t('wallet.offline')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.xs },
  main: { flexGrow: 1 },
});
