import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Panel } from '@/components/Panel';
import { Vacancy } from '@/components/Vacancy';
import { Words } from '@/components/Words';
import { switchDiagnostics } from '@/services/diagnostics';
import { failureText } from '@/services/failure';
import { usePreferences } from '@/services/preferences';
import { shareText } from '@/services/shareText';
import { useDiagnosticsReport } from '../hooks/useDiagnosticsReport';

export function DiagnosticsScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'diagnostics' });
  const on = usePreferences((preferences) => preferences.diagnostics);
  const report = useDiagnosticsReport();
  const { mutate, error } = useMutation({ mutationFn: () => shareText(report, 'diagnostics.txt') });
  if (!on)
    return (
      <Page title={t('title')}>
        <Vacancy icon="pulse" title={t('off')} text={t('caption')}>
          <Button label={t('turnOn')} onPress={() => switchDiagnostics(true)} />
        </Vacancy>
      </Page>
    );
  return (
    <Page
      title={t('title')}
      footer={<Button icon="share-outline" label={t('share')} onPress={() => mutate()} />}
    >
      {error && <Notice tone="danger" icon="alert-circle" text={failureText(error)} />}
      <Notice icon="shield-checkmark" text={t('contents')} />
      <Panel>
        <Words testID="diagnostics-report" preset="caption" selectable figures>
          {report}
        </Words>
      </Panel>
    </Page>
  );
}
