import type { CSSProperties, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { fixedColors } from '@/theme/colors';
import { decideCheckoutNavigation } from '../model/allowlist';
import type { CheckoutPageProps } from './CheckoutPage';

/** The backend's content security policy lets only its own origin into a frame. */
export function CheckoutPage({ allowlist, onEnd }: CheckoutPageProps): ReactElement {
  const { t } = useTranslation('checkout');
  const { href, origin } = allowlist.start;
  if (origin !== location.origin)
    return (
      <ScrollView>
        <EmptyState icon="open-outline" title={t('page.elsewhere')} text={t('page.comeBack')}>
          <Button label={t('page.open')} onPress={() => void Linking.openURL(href)} />
        </EmptyState>
      </ScrollView>
    );
  return (
    <iframe
      title={t('page.title')}
      src={href}
      sandbox="allow-forms allow-scripts allow-same-origin"
      onLoad={({ currentTarget }) => {
        // A frame that has left this origin gives no document.
        const address = currentTarget.contentDocument?.URL;
        if (!address || decideCheckoutNavigation(address, allowlist) !== 'load') onEnd();
      }}
      style={frame}
    />
  );
}

const frame: CSSProperties = { flex: 1, border: 0, background: fixedColors.white };
