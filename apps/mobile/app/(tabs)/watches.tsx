export { WatchesScreen as default } from '../../src/features/watches/watches-screen';
export { ErrorBoundary } from '../../src/navigation/error-boundary';
