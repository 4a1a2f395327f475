export { TabsFrame as default } from '@/features/shell/screen/TabsFrame';
