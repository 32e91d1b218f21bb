export { RootErrorBoundary as ErrorBoundary } from '@/screens/errors/root-error-boundary';
export { RootLayout as default } from '@/screens/root/root-layout';

/** Puts the tabs behind a screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };
