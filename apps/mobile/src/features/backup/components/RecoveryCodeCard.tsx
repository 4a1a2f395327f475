import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { StepCard } from '@/components/ui/StepCard';
import { Text } from '@/components/ui/Text';
import { formatRecoveryCode } from '../model/recoveryCode';

export function RecoveryCodeCard({
  code,
  children,
}: {
  code: string;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('backup');
  const { mutate, data: copied } = useMutation({ mutationFn: () => setStringAsync(code) });
  return (
    <StepCard title={t('code.title')} guidance={t('code.guidance')}>
      <Text testID="recovery-code" preset="title" selectable centered tabular>
        {formatRecoveryCode(code)}
      </Text>
      <Button
        kind="tinted"
        icon={copied ? 'checkmark' : 'copy-outline'}
        label={t(copied ? 'code.copied' : 'code.copy')}
        onPress={() => mutate()}
      />
      {children}
    </StepCard>
  );
}
