import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Step } from '@/components/Step';
import { Words } from '@/components/Words';
import { grouped } from '../model/recoveryCode';

export function CodeCard({ code, children }: { code: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation('backup');
  const { mutate, data: copied } = useMutation({ mutationFn: () => setStringAsync(code) });
  return (
    <Step title={t('code.title')} guidance={t('code.guidance')}>
      <Words testID="recovery-code" preset="title" selectable centered figures>
        {grouped(code)}
      </Words>
      <Button
        kind="tinted"
        icon={copied ? 'checkmark' : 'copy-outline'}
        label={t(copied ? 'code.copied' : 'code.copy')}
        onPress={() => mutate()}
      />
      {children}
    </Step>
  );
}
