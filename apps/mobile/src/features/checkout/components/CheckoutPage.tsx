import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/theme/scales';
import { decideCheckoutNavigation, type CheckoutAllowlist } from '../model/allowlist';

export interface CheckoutPageProps {
  allowlist: CheckoutAllowlist;
  /** The page is done with, whether or not it was paid. */
  onEnd: () => void;
}

/** The operator's checkout, limited to its allowlist. */
export function CheckoutPage({ allowlist, onEnd }: CheckoutPageProps): ReactElement {
  const { t } = useTranslation('checkout');
  const [refused, setRefused] = useState(false);
  const view = useRef<WebView>(null);
  return (
    <>
      {refused && (
        <View style={styles.notice}>
          <Notice tone="warning" icon="shield" text={t('page.refused')} />
        </View>
      )}
      <WebView
        ref={view}
        testID="checkout-page"
        source={{ uri: allowlist.start.href }}
        // The library's own list matches by prefix, and opens what it refuses in another app. So
        // it passes everything, and the decision is made below.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url, isTopFrame }) => {
          // Only iOS asks about inner HTTPS frames. Android loads them unasked, and gives no `isTopFrame`.
          const decision = decideCheckoutNavigation(url, allowlist, isTopFrame);
          if (decision === 'return') onEnd();
          if (decision === 'refuse' && isTopFrame !== false) setRefused(true);
          return decision === 'load';
        }}
        // Android asks nothing before a form's POST, and loads anyway if the answer is slow.
        onNavigationStateChange={({ url }) => {
          if (!url || decideCheckoutNavigation(url, allowlist) === 'load') return;
          view.current?.stopLoading();
          onEnd();
        }}
        setSupportMultipleWindows={false}
        startInLoadingState
        renderError={() => (
          <View style={[StyleSheet.absoluteFill, styles.notice]}>
            <Notice tone="danger" icon="alert-circle" text={t('page.failed')} />
          </View>
        )}
        onContentProcessDidTerminate={onEnd}
        onRenderProcessGone={onEnd}
      />
    </>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.md } });
