export { MainLayout as default } from '@/screens/root/main-layout';

/** Puts the tabs behind a screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };
