import {
  MAX_QUERY_LENGTH,
  MIN_QUERY_LENGTH,
  type SearchQuery,
} from '@dollar-docket/domain/search/search-stories';
import { collapseWhitespace } from '@dollar-docket/domain/watches/watch';
import type { ReactElement } from 'react';

import { EmptyState } from '../../ui/empty-state';
import { openWatchForm } from '../watches/open-watch-form';

interface SearchPlaceholderProps {
  queryText: string;
  queryStatus: SearchQuery['status'];
}

export function SearchPlaceholder({
  queryText,
  queryStatus,
}: SearchPlaceholderProps): ReactElement {
  // A watch matches its term literally, so the term omits the quotes of a phrase query.
  const term = collapseWhitespace(queryText.replace(/["“”]/g, ''));
  switch (queryStatus) {
    case 'too_short':
      return (
        <EmptyState
          icon="search"
          title="Search headlines and sources"
          description={`Type at least ${MIN_QUERY_LENGTH} characters. Search covers the feed and your saved stories, and works offline.`}
        />
      );
    case 'too_long':
      return (
        <EmptyState
          icon="alert-circle-outline"
          title="That search is too long."
          description={`Use at most ${MAX_QUERY_LENGTH} characters.`}
        />
      );
    case 'valid':
      return (
        <EmptyState
          icon="eye-outline"
          title="No stories found."
          description="A watch collects matching stories as they come in."
          action={{ label: `Create a watch for '${term}'`, onPress: () => openWatchForm({ term }) }}
        />
      );
  }
}
