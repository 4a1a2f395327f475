export { PaywallGate } from './components/PaywallGate';
export {
  checkEntitlement,
  isUnlocked,
  openPaywall,
  useEntitlement,
  useUnlocked,
} from './hooks/useUnlocked';
