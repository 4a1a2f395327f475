export { PassportScreen as default } from '@/features/passport/screen/PassportScreen';
