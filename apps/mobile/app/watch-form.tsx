export { WatchFormScreen as default } from '../src/features/watches/watch-form-screen';
export { ErrorBoundary } from '../src/navigation/error-boundary';
