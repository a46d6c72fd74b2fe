import {
  findMatchingSource,
  parseSearchQuery,
  searchStories,
} from '@dollar-docket/domain/search/search-stories';
import type { FlashListRef } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';

import { formatCount } from '../../format/format-number';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useFrozenValue } from '../../hooks/use-frozen-value';
import { useIsScrolled } from '../../hooks/use-is-scrolled';
import { StackHeader } from '../../navigation/stack-header';
import { TextField } from '../../ui/text-field';
import { StoryList, type StoryListItem } from '../story/story-list';
import { StorySplitView } from '../story/story-split-view';
import { SearchPlaceholder } from './search-placeholder';
import { useSearchableStories } from './use-searchable-stories';

export function SearchScreen(): ReactElement {
  const { query: initialText = '' } = useLocalSearchParams<{ query?: string }>();
  const [inputText, setInputText] = useState(initialText);
  const listRef = useRef<FlashListRef<StoryListItem>>(null);

  const queryText = useDeferredValue(inputText);
  const query = useMemo(() => parseSearchQuery(queryText), [queryText]);
  const [isScrolled, onScroll] = useIsScrolled();
  const stories = useFrozenValue(useSearchableStories(), isScrolled);
  const results = useMemo(
    () => (query.status === 'valid' ? searchStories(stories, query.tokens) : []),
    [stories, query],
  );
  const title = formatCount(results.length, 'result');
  const sections = useMemo(() => [{ title, stories: results }], [title, results]);
  useAnnouncement(query.status === 'valid' ? title : undefined);

  function changeText(text: string): void {
    setInputText(text);
    listRef.current?.scrollToTop({ animated: false });
  }

  return (
    <StorySplitView stories={results}>
      <StackHeader>
        <TextField
          variant="search"
          icon="search"
          label="Search stories"
          placeholder="Name, company or source"
          value={inputText}
          onChangeText={changeText}
          hasError={query.status === 'too_long'}
          autoFocus={initialText === ''}
          autoCapitalize="none"
          enterKeyHint="search"
        />
      </StackHeader>
      <StoryList
        ref={listRef}
        testID="search-results"
        automaticallyAdjustKeyboardInsets
        onScroll={onScroll}
        sections={sections}
        placeholder={<SearchPlaceholder queryText={queryText} queryStatus={query.status} />}
        getRowProps={
          query.status === 'valid'
            ? (story) => ({ source: findMatchingSource(story, query.tokens) })
            : undefined
        }
      />
    </StorySplitView>
  );
}
