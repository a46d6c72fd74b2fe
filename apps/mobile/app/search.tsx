export { SearchScreen as default } from '../src/features/search/search-screen';
export { ErrorBoundary } from '../src/navigation/error-boundary';
