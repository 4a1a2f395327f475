import { BrokenScreen } from '@/features/shell/screen/BrokenScreen';

export { RootFrame as default } from '@/features/shell/screen/RootFrame';

/** With the anchor, a page opened by a link still has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: BrokenScreen };
