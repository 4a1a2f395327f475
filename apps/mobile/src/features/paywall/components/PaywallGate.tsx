import type { ReactElement, ReactNode } from 'react';
import { usePaywall } from '../hooks/usePaywall';
import { useIsFeatureUnlocked } from '../hooks/useIsFeatureUnlocked';
import type { LockedFeature } from '../model/lockedFeatures';
import { PaywallView } from './PaywallView';

interface PaywallGateProps {
  feature: LockedFeature;
  /** The locked screen's title, which the paywall keeps. */
  title: string;
  children: ReactNode;
}

/** Shows the paywall in place of a locked screen, whose children are then never mounted. */
export function PaywallGate({ children, ...props }: PaywallGateProps): ReactNode {
  return useIsFeatureUnlocked(props.feature) ? children : <InlinePaywall {...props} />;
}

function InlinePaywall(props: Omit<PaywallGateProps, 'children'>): ReactElement {
  return <PaywallView {...props} {...usePaywall()} />;
}
