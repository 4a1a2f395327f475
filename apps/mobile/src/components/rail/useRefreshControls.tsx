import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { refetchActiveResources } from '@/api/resource';
import { useThemeColors } from '@/theme/colors';

interface RefreshProps {
  actions: ReactElement;
  refreshControl: ReactElement<RefreshControlProps>;
}

/** A page's refresh button and its pull to refresh. */
export function useRefreshControls({ raised = true } = {}): RefreshProps {
  const { t } = useTranslation('departures');
  const { accent } = useThemeColors();
  const [running, setRunning] = useState<'pull' | 'button' | null>(null);
  const start = (by: typeof running) => (): void => {
    setRunning(by);
    void refetchActiveResources().then(() => setRunning(null));
  };
  return {
    actions: (
      <IconButton
        raised={raised}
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
