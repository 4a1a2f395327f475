import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { GlyphButton } from '@/components/Button';
import { refreshInView } from '@/services/replies';
import { useRoles } from '@/theme/roles';

interface Refresh {
  actions: ReactElement;
  refreshControl: ReactElement<RefreshControlProps>;
}

/** A page's refresh button and its pull to refresh. */
export function useRefresh(): Refresh {
  const { t } = useTranslation('departures');
  const { accent } = useRoles();
  const [running, setRunning] = useState<'pull' | 'button' | null>(null);
  const start = (by: typeof running) => (): void => {
    setRunning(by);
    void refreshInView().then(() => setRunning(null));
  };
  return {
    actions: (
      <GlyphButton
        raised
        icon={running ? 'ellipsis-horizontal' : 'refresh'}
        label={t('refresh')}
        aria-busy={running !== null}
        onPress={start('button')}
      />
    ),
    refreshControl: (
      <RefreshControl
        refreshing={running === 'pull'}
        onRefresh={start('pull')}
        tintColor={accent}
      />
    ),
  };
}
