import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MessageScreen } from './message-screen';

export function NotFoundScreen(): ReactElement {
  return (
    <MessageScreen
      icon="compass-outline"
      title="This link doesn't lead anywhere."
      description="It may be incomplete or out of date."
      action={{ label: 'Go to the feed', onPress: () => router.dismissTo('/') }}
    />
  );
}
