export { StoryScreen as default } from '../../src/features/story/story-screen';
export { ErrorBoundary } from '../../src/navigation/error-boundary';
