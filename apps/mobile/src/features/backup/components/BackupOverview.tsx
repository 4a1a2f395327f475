import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/Panel';
import { Row } from '@/components/Row';
import { SwitchRow } from '@/components/SwitchRow';
import { Waiting } from '@/components/Vacancy';
import { Words } from '@/components/Words';
import { problemText, type BackupModel } from '../hooks/useBackup';

interface BackupOverviewProps extends BackupModel {
  askToErase: () => void;
  subscribe: () => void;
}

export function BackupOverview(props: BackupOverviewProps): ReactElement {
  const { t } = useTranslation(['backup', 'common']);
  const { step, status, begin, askToErase } = props;
  const on = status.kind !== 'off';
  const restored = step.kind === 'overview' ? step.restored : undefined;
  if (props.busy) return <Waiting label={t('working')} />;
  return (
    <>
      {restored !== undefined && (
        <Notice tone="accent" icon="checkmark-circle" text={t('restored', { count: restored })} />
      )}
      {status.kind === 'failed' && (
        <Notice tone="warning" icon="alert-circle" text={problemText(status.error)}>
          <Button compact kind="outline" label={t('common:tryAgain')} onPress={begin} />
        </Notice>
      )}
      {status.kind === 'lapsed' && (
        <Notice tone="warning" icon="pause-circle" text={t('lapsed.text')}>
          <Button compact kind="outline" label={t('lapsed.renew')} onPress={props.subscribe} />
        </Notice>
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
      </RowGroup>
      <Words preset="caption" soft>
        {t('about')}
      </Words>
    </>
  );
}
