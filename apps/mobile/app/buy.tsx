export { BuyScreen as default } from '@/features/checkout/screen/BuyScreen';
