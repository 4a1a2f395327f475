import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { setDiagnosticsEnabled } from '@/storage/diagnostics';
import { errorText } from '@/api/errors';
import { usePreferences } from '@/storage/preferences';
import { shareText } from '@/platform/shareText';
import { useDiagnosticsReport } from '../hooks/useDiagnosticsReport';

export function DiagnosticsScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'diagnostics' });
  const on = usePreferences((preferences) => preferences.diagnostics);
  const report = useDiagnosticsReport();
  const { mutate, error } = useMutation({ mutationFn: () => shareText(report, 'diagnostics.txt') });
  if (!on)
    return (
      <Page title={t('title')}>
        <EmptyState icon="pulse" title={t('off')} text={t('caption')}>
          <Button label={t('turnOn')} onPress={() => setDiagnosticsEnabled(true)} />
        </EmptyState>
      </Page>
    );
  return (
    <Page
      title={t('title')}
      footer={<Button icon="share-outline" label={t('share')} onPress={() => mutate()} />}
    >
      {error && <Notice tone="danger" icon="alert-circle" text={errorText(error)} />}
      <Notice icon="shield-checkmark" text={t('contents')} />
      <Card>
        <Text testID="diagnostics-report" preset="caption" selectable tabular>
          {report}
        </Text>
      </Card>
    </Page>
  );
}
