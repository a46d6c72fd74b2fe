export { SettingsScreen as default } from '../src/features/settings/settings-screen';
export { ErrorBoundary } from '../src/navigation/error-boundary';
