import type { ReactElement } from 'react';

import { EmptyState, type EmptyStateProps } from '../ui/empty-state';
import { Screen } from '../ui/screen';
import { ScrollContent } from '../ui/scroll-content';
import { StackHeader } from './stack-header';

/** A screen that explains why it has no content. */
export function MessageScreen(emptyStateProps: EmptyStateProps): ReactElement {
  return (
    <Screen>
      <StackHeader />
      <ScrollContent>
        <EmptyState {...emptyStateProps} />
      </ScrollContent>
    </Screen>
  );
}
