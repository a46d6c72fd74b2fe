export { SavedScreen as default } from '../../src/features/saved/saved-screen';
export { ErrorBoundary } from '../../src/navigation/error-boundary';
