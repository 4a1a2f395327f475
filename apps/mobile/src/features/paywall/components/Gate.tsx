import type { ReactElement, ReactNode } from 'react';
import { usePaywall } from '../hooks/usePaywall';
import { useUnlocked } from '../hooks/useUnlocked';
import type { LockedFeature } from '../model/locks';
import { PaywallView } from './PaywallView';

interface GateProps {
  feature: LockedFeature;
  /** The locked screen's title, which the paywall keeps. */
  title: string;
  children: ReactNode;
}

/** Shows the paywall in place of a locked screen, whose children are then never mounted. */
export function Gate({ children, ...place }: GateProps): ReactNode {
  return useUnlocked(place.feature) ? children : <PaywallInPlace {...place} />;
}

function PaywallInPlace(place: Omit<GateProps, 'children'>): ReactElement {
  return <PaywallView {...place} {...usePaywall()} />;
}
