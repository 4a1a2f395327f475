export { RootFrame as default } from '@/features/shell/screen/RootFrame';

/** A page opened by a link still has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };
