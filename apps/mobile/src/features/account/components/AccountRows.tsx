import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/Panel';
import { Row } from '@/components/Row';
import { useSession } from '@/services/session';
import { deleteAccount, signOut } from '../accountCalls';

const PARTINGS = { signOut, deleteAccount };

/** The account's part of Settings. */
export function AccountRows(): ReactElement {
  const { t } = useTranslation('account');
  const { token, account, lapsed } = useSession();
  const [asked, ask] = useState<keyof typeof PARTINGS>();
  return (
    <>
      {lapsed && <Notice tone="warning" title={t('lapsed.title')} text={t('lapsed.text')} />}
      {token ? (
        <RowGroup title={t('group')}>
          <Row icon="person" title={t('signedIn')} caption={account ?? undefined} />
          <Row icon="log-out" title={t('signOut.row')} onPress={() => ask('signOut')} />
          <Row
            icon="trash"
            tone="danger"
            title={t('deleteAccount.row')}
            onPress={() => ask('deleteAccount')}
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
      {asked && (
        <ConfirmSheet
          title={t(`${asked}.title`)}
          paragraphs={[t(`${asked}.stays`), t(`${asked}.goes`)]}
          verb={t(`${asked}.verb`)}
          act={PARTINGS[asked]}
          onClose={() => ask(undefined)}
        />
      )}
    </>
  );
}
