import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useSession } from '@/storage/session';
import { deleteAccount, signOut } from '../accountApi';

const CONFIRMED_ACTIONS = { signOut, deleteAccount };

/** The account's part of Settings. */
export function AccountRows(): ReactElement {
  const { t } = useTranslation('account');
  const { token, account, lapsed } = useSession();
  const [confirming, setConfirming] = useState<keyof typeof CONFIRMED_ACTIONS>();
  return (
    <>
      {lapsed && <Notice tone="warning" title={t('lapsed.title')} text={t('lapsed.text')} />}
      {token ? (
        <RowGroup title={t('group')}>
          <Row icon="person" title={t('signedIn')} caption={account ?? undefined} />
          <Row icon="log-out" title={t('signOut.row')} onPress={() => setConfirming('signOut')} />
          <Row
            icon="trash"
            tone="danger"
            title={t('deleteAccount.row')}
            onPress={() => setConfirming('deleteAccount')}
          />
        </RowGroup>
      ) : (
        <RowGroup title={t('group')}>
          <Row
            icon="person"
            title={t('signIn')}
            caption={t('whySignIn')}
            onPress={() => router.push('/sign-in')}
          />
        </RowGroup>
      )}
      {confirming && (
        <ConfirmSheet
          title={t(`${confirming}.title`)}
          paragraphs={[t(`${confirming}.stays`), t(`${confirming}.goes`)]}
          confirmLabel={t(`${confirming}.confirm`)}
          onConfirm={CONFIRMED_ACTIONS[confirming]}
          onClose={() => setConfirming(undefined)}
        />
      )}
    </>
  );
}
