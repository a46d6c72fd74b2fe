export { RootLayout as default } from '../src/navigation/root-layout';
export { ErrorBoundary } from '../src/navigation/error-boundary';

/** Puts the tabs under a screen that a cold deep link opens, so that it has a way back. */
export const unstable_settings = { anchor: '(tabs)' };
