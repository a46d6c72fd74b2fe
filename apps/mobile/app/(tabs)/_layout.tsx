export { TabsLayout as default } from '../../src/navigation/tabs-layout';
export { ErrorBoundary } from '../../src/navigation/error-boundary';
