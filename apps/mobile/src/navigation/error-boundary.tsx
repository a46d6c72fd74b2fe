import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { MessageScreen } from './message-screen';

/** Every route exports this, so that a render error replaces only that route's screen. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <MessageScreen
      icon="alert-circle-outline"
      title="Something went wrong."
      description="This screen couldn't be shown. Your saved stories and watches are safe."
      action={{ label: 'Try again', onPress: () => void retry() }}
    />
  );
}
