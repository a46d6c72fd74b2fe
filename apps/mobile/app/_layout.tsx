export { RootLayout as default } from '../src/navigation/root-layout';
export { ErrorBoundary } from '../src/navigation/error-boundary';

/** Makes the tabs the first stack entry, so that back navigation works after a cold deep link. */
export const unstable_settings = { anchor: '(tabs)' };
