export { InsightsScreen as default } from '../../src/features/insights/insights-screen';
export { ErrorBoundary } from '../../src/navigation/error-boundary';
