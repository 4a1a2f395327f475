import type { TripFacts } from '@rail/shared/schemas/explain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadError } from '@/components/ui/QueryFallback';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useConnectivity } from '@/platform/connectivity';
import { explainer } from '../explainers';

interface ExplainSheetProps {
  facts: TripFacts;
  onClose: () => void;
}

/** Explains the facts as they stood when it opened, so that the text holds still to be read. */
export function ExplainSheet({ facts, onClose }: ExplainSheetProps): ReactElement {
  const { t } = useTranslation('explain');
  const { offline } = useConnectivity();
  const [initialFacts] = useState(facts);
  const { mutate, data, error, variables } = useMutation({
    mutationFn: explainer.explain,
    gcTime: 0,
  });
  useEffect(() => mutate(initialFacts), [mutate, initialFacts]);
  return (
    <Sheet title={t('title')} onClose={onClose}>
      {error ? (
        <LoadError
          title={t(offline ? 'offline' : 'failed')}
          error={error}
          onRetry={() => mutate(facts)}
        />
      ) : data ? (
        <>
          <Pill
            icon={data.source === 'device' ? 'phone-portrait' : 'cloud'}
            label={t(`source.${data.source}`)}
          />
          {data.source === 'device' && variables.lastKnownAt && (
            <Text preset="bodyStrong">{t('lastKnown')}</Text>
          )}
          {data.text.split(/\n+/).map((paragraph, index) => (
            <Text key={index}>{paragraph}</Text>
          ))}
          <Text preset="caption" secondary>
            {t(`note.${data.source}`)}
          </Text>
        </>
      ) : (
        <Spinner label={t('working')} />
      )}
    </Sheet>
  );
}
