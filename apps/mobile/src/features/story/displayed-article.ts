import { extractAmount } from '@dollar-docket/domain/amounts/extract-amount';
import type { Story, StorySource } from '@dollar-docket/domain/stories/story';

export type DisplayedArticle = Pick<Story, 'headline' | 'amountText' | 'sourceName' | 'url'>;

/** Returns the article of `source`, or the story's own article if there is no `source`. */
export function getDisplayedArticle(
  story: Story,
  source: StorySource | undefined,
): DisplayedArticle {
  if (!source) return story;
  const headline = source.headline ?? story.headline;
  return {
    headline,
    amountText: extractAmount(headline)?.amountText ?? null,
    sourceName: source.name,
    url: source.url,
  };
}
