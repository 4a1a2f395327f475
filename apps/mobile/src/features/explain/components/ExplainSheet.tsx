import type { JourneyFacts } from '@rail/shared/calls/explain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadFailure } from '@/components/LoadFailure';
import { Pill } from '@/components/Pill';
import { Sheet } from '@/components/Sheet';
import { Waiting } from '@/components/Vacancy';
import { Words } from '@/components/Words';
import { useConnectivity } from '@/services/connectivity';
import { explainer } from '../explainers';

interface ExplainSheetProps {
  facts: JourneyFacts;
  onClose: () => void;
}

/** Explains the facts as they stood when it opened, so that the text holds still to be read. */
export function ExplainSheet({ facts, onClose }: ExplainSheetProps): ReactElement {
  const { t } = useTranslation('explain');
  const { offline } = useConnectivity();
  const [opening] = useState(facts);
  const { mutate, data, error } = useMutation({ mutationFn: explainer.explain, gcTime: 0 });
  useEffect(() => mutate(opening), [mutate, opening]);
  return (
    <Sheet title={t('title')} onClose={onClose}>
      {error ? (
        <LoadFailure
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
          {data.text.split(/\n+/).map((paragraph, index) => (
            <Words key={index}>{paragraph}</Words>
          ))}
          <Words preset="caption" soft>
            {t(`note.${data.source}`)}
          </Words>
        </>
      ) : (
        <Waiting label={t('working')} />
      )}
    </Sheet>
  );
}
