import { ErrorScreen } from '@/shell/ErrorScreen';

export { RootLayout as default } from '@/shell/RootLayout';

/** With the anchor, a page opened by a link still has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: ErrorScreen };
