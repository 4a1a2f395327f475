export { LostScreen as default } from '@/features/shell/screen/LostScreen';
