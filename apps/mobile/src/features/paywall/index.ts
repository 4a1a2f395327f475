export { PaywallGate } from './components/PaywallGate';
export {
  checkEntitlement,
  isFeatureUnlocked,
  openPaywall,
  useEntitlement,
  useIsFeatureUnlocked,
} from './hooks/useIsFeatureUnlocked';
