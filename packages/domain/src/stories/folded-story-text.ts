import { memoizeByIdentity } from '../collections/memoize-by-identity';
import { foldText } from '../text/fold-text';
import { listStoryHeadlines, type Story } from './story';

export type StoryText = Pick<Story, 'headline' | 'sources'>;

/**
 * Returns a story's folded headlines and source names, one per line. A folded term has no newline,
 * so it cannot span two of them.
 */
export const getFoldedStoryText = memoizeByIdentity((story: StoryText): string =>
  listStoryHeadlines(story)
    .concat(story.sources.map((source) => source.name))
    .map(foldText)
    .join('\n'),
);

/** Saves a lookup per story when 50 watches scan the same array. */
const listFoldedStoryTexts = memoizeByIdentity((stories: readonly Story[]): string[] =>
  stories.map(getFoldedStoryText),
);

/** Returns the stories with `foldedText` anywhere in a headline or a source name. */
export function filterStoriesContaining(stories: readonly Story[], foldedText: string): Story[] {
  const storyTexts = listFoldedStoryTexts(stories);
  return stories.filter((_, index) => storyTexts[index]?.includes(foldedText));
}
