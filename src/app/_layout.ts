export { RootErrorBoundary as ErrorBoundary } from '@/screens/errors/root-error-boundary';
export { RootLayout as default } from '@/screens/root/root-layout';
