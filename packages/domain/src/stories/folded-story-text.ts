import { foldText } from '../text/fold-text';
import { listStoryHeadlines, type Story } from './story';

export type StoryText = Pick<Story, 'headline' | 'sources'>;

/** Each field holds one folded value per line. A folded term has no newline, so it cannot span two. */
interface FoldedStoryText {
  headlines: string;
  sourceNames: string;
}

const foldedTextByStory = new WeakMap<StoryText, FoldedStoryText>();

/** Returns the text that watches and search compare, computed once per `story` object. */
export function getFoldedStoryText(story: StoryText): FoldedStoryText {
  let foldedText = foldedTextByStory.get(story);
  if (!foldedText) {
    foldedText = {
      headlines: listStoryHeadlines(story).map(foldText).join('\n'),
      sourceNames: story.sources.map((source) => foldText(source.name)).join('\n'),
    };
    foldedTextByStory.set(story, foldedText);
  }
  return foldedText;
}
