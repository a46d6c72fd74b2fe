import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MessageScreen } from '../../navigation/message-screen';
import { useWatchActivity } from './use-watch-activity';
import { WatchDetails } from './watch-details';

export function WatchDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const activity = useWatchActivity().find(({ watch }) => watch.id === id);
  if (activity) return <WatchDetails key={`${id} ${activity.watch.term}`} {...activity} />;
  return (
    <MessageScreen
      icon="eye-off-outline"
      title="This watch was deleted."
      description="You can add it again from the Watches tab."
      action={{ label: 'Go to Watches', onPress: () => router.dismissTo('/watches') }}
    />
  );
}
