export { WatchDetailScreen as default } from '../../src/features/watches/watch-detail-screen';
export { ErrorBoundary } from '../../src/navigation/error-boundary';
