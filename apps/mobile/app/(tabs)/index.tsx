export { FeedScreen as default } from '../../src/features/feed/feed-screen';
export { ErrorBoundary } from '../../src/navigation/error-boundary';
