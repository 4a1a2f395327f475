import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Spinner } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { backupErrorText, type BackupModel } from '../hooks/useBackup';
import { refreshBackup } from '../hooks/useBackupStatus';

interface BackupOverviewProps extends BackupModel {
  askToErase: () => void;
  subscribe: () => void;
}

export function BackupOverview(props: BackupOverviewProps): ReactElement {
  const { t } = useTranslation(['backup', 'common']);
  const { step, status, begin, askToErase } = props;
  const on = status.kind !== 'off';
  const restored = step.kind === 'overview' ? step.restored : undefined;
  if (props.busy || status.kind === 'checking' || (!on && props.hasCopy === undefined))
    return <Spinner label={t('working')} />;
  if (status.kind === 'unknown')
    return (
      <Notice
        tone="warning"
        icon="alert-circle"
        title={t('unknown')}
        text={backupErrorText(status.error)}
      >
        <Button compact kind="outline" label={t('common:tryAgain')} onPress={refreshBackup} />
      </Notice>
    );
  return (
    <>
      {restored !== undefined && (
        <Notice tone="accent" icon="checkmark-circle" text={t('restored', { count: restored })} />
      )}
      {status.kind === 'failed' && (
        <Notice tone="warning" icon="alert-circle" text={backupErrorText(status.error)}>
          <Button compact kind="outline" label={t('common:tryAgain')} onPress={begin} />
        </Notice>
      )}
      {status.kind === 'lapsed' && (
        <Notice tone="warning" icon="pause-circle" text={t('lapsed.text')}>
          <Button compact kind="outline" label={t('lapsed.renew')} onPress={props.subscribe} />
        </Notice>
      )}
      {!on && props.hasCopy && (
        <Notice icon="cloud-done" title={t('copyExists.title')} text={t('copyExists.text')} />
      )}
      <RowGroup>
        <SwitchRow
          icon="cloud-upload"
          title={t('switch')}
          caption={t(`status.${status.kind}`, { count: 'count' in status ? status.count : 0 })}
          on={on}
          onSwitch={on ? askToErase : begin}
        />
        {on && <Row icon="key" title={t('code.show')} onPress={props.showCode} />}
        {status.kind === 'current' && (
          <Row icon="cloud-download" title={t('restoreNow')} onPress={begin} />
        )}
        {!on && props.hasCopy && (
          <Row icon="trash" tone="danger" title={t('copyExists.erase')} onPress={askToErase} />
        )}
      </RowGroup>
      <Text preset="caption" secondary>
        {t('about')}
      </Text>
    </>
  );
}
