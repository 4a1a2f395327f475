export { PaywallScreen as default } from '@/features/paywall/screen/PaywallScreen';
