import { getFoldedStoryText, type StoryText } from '../stories/folded-story-text';
import { listStoryHeadlines, type StorySource } from '../stories/story';
import { foldText } from '../text/fold-text';
import type { WatchCriteria } from './watch';

/** Accepts a character of folded text. Avoids `\p{L}`, which is slow on Hermes. */
export function isWordCharacter(character: string): boolean {
  return (character >= '0' && character <= '9') || character !== character.toUpperCase();
}

function containsWholeTerm(foldedText: string, foldedTerm: string): boolean {
  let index = foldedText.indexOf(foldedTerm);
  while (index !== -1) {
    const precedingCharacter = foldedText.charAt(index - 1);
    const followingCharacter = foldedText.charAt(index + foldedTerm.length);
    if (!isWordCharacter(precedingCharacter) && !isWordCharacter(followingCharacter)) return true;
    index = foldedText.indexOf(foldedTerm, index + 1);
  }
  return false;
}

function foldSourceName(sourceName: string): string {
  return foldText(sourceName).replace(/^the /, '');
}

/** Returns the form in which `term` is compared. Watches with equal results are duplicates. */
export function foldWatchTerm({ term, matchField }: WatchCriteria): string {
  return matchField === 'source' ? foldSourceName(term) : foldText(term);
}

/** Returns the outlet's article that matches, or undefined if the story does not match. */
export type WatchMatcher = (story: StoryText) => StorySource | undefined;

/**
 * A headline watch matches its term literally, as whole words, in any outlet's headline, and
 * prefers the displayed headline. A source watch matches the complete name of any outlet.
 * The headline that matched is `source.headline ?? story.headline`.
 */
export function createWatchMatcher(criteria: WatchCriteria): WatchMatcher {
  const foldedTerm = foldWatchTerm(criteria);
  if (foldedTerm === '') return () => undefined;

  if (criteria.matchField === 'source') {
    return (story) => {
      if (!getFoldedStoryText(story).includes(foldedTerm)) return undefined;
      return story.sources.find((source) => foldSourceName(source.name) === foldedTerm);
    };
  }

  function isMatchingHeadline(headline: string): boolean {
    return containsWholeTerm(foldText(headline), foldedTerm);
  }

  return (story) => {
    if (!getFoldedStoryText(story).includes(foldedTerm)) return undefined;
    const headline = listStoryHeadlines(story).find(isMatchingHeadline);
    return story.sources.find((source) => (source.headline ?? story.headline) === headline);
  };
}
