import { getFoldedStoryText } from '../stories/folded-story-text';
import type { Story, StorySource } from '../stories/story';
import { foldText } from '../text/fold-text';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 80;

export type SearchQuery =
  { status: 'too_short' } | { status: 'too_long' } | { status: 'valid'; tokens: string[] };

/** Splits `text` into folded tokens. Text in double quotes is one token. */
export function parseSearchQuery(text: string): SearchQuery {
  const foldedText = foldText(text);
  if (foldedText.length > MAX_QUERY_LENGTH) return { status: 'too_long' };
  const tokens = (foldedText.match(/"[^"]+"|[^ "]+/g) ?? []).map((token) =>
    token.replaceAll('"', '').trim(),
  );
  if (tokens.join('').length < MIN_QUERY_LENGTH) return { status: 'too_short' };
  return { status: 'valid', tokens };
}

/** Returns the stories whose headlines and source names contain every token, in input order. */
export function searchStories(stories: readonly Story[], tokens: readonly string[]): Story[] {
  return stories.filter((story) => {
    const storyText = getFoldedStoryText(story);
    return tokens.every((token) => storyText.includes(token));
  });
}

/** Returns the first outlet whose own headline and name contain every token. */
export function findMatchingSource(
  story: Story,
  tokens: readonly string[],
): StorySource | undefined {
  return story.sources.find((source) => {
    const foldedText = foldText(`${source.headline ?? story.headline} ${source.name}`);
    return tokens.every((token) => foldedText.includes(token));
  });
}
