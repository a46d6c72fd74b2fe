export { NotFoundScreen as default } from '../src/navigation/not-found-screen';
export { ErrorBoundary } from '../src/navigation/error-boundary';
