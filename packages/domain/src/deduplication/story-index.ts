import type { Article } from '../articles/article';
import { getRetentionCutoff } from '../stories/story';
import { EventIndex } from './events/event-index';
import type { IndexedArticle, IndexedStory } from './indexed-story';
import { hashHeadline, type HashedHeadline } from './near-duplicates/hash-headline';
import { NearDuplicateIndex } from './near-duplicates/near-duplicate-index';
import { createHeadlineProfile, type HeadlineProfile } from './profiles/headline-profile';

/** Only the first headlines of a story define its event, which bounds both cost and topic drift. */
const MAX_PROFILE_COUNT = 12;

export interface StoryAssignment {
  storyId: string;
  /** `added` and `corrected` require `article` to be stored; `unchanged` requires nothing. */
  status: 'added' | 'corrected' | 'unchanged';
  /** The indexed article. A correction keeps the original `publishedAt` and `firstSeenAt`. */
  article: Article;
}

/**
 * Groups articles into stories, one article at a time. Its state is a function of the current
 * articles, their story ids and their order, so a restored index behaves like the original.
 */
export class StoryIndex {
  readonly #hashText: (text: string) => string;
  readonly #storiesById = new Map<string, IndexedStory>();
  readonly #membersByUrl = new Map<string, IndexedArticle>();
  readonly #nearDuplicates = new NearDuplicateIndex();
  readonly #events = new EventIndex();
  #lastSequence = 0;
  #earliestTime = Infinity;

  constructor(hashText: (text: string) => string) {
    this.#hashText = hashText;
  }

  /** Matches by URL, equal headline, near duplicate and event, in that order, or starts a story. */
  assignArticleToStory(article: Article): StoryAssignment {
    const member = this.#membersByUrl.get(article.url);
    if (member) return this.#updateMember(member, article);

    const publishedTime = article.publishedAt.getTime();
    const headline = hashHeadline(article.headline);
    let story =
      this.#nearDuplicates.listStoriesWithHeadline(headline, publishedTime)[0] ??
      this.#nearDuplicates.findSimilarStory(headline, publishedTime);
    let profile: HeadlineProfile | undefined;
    if (!story) {
      profile = createHeadlineProfile(article, headline.normalizedHeadline);
      story = this.#events.findMatchingStory(profile, publishedTime);
    }
    const storyId = story?.id ?? this.#createStoryId(article, headline.normalizedHeadline);
    this.#indexHeadline(this.#addMember(article, storyId), headline, profile);
    return { storyId, status: 'added', article };
  }

  /** Adds a stored article to its story. Call it in the original ingestion order. */
  restoreArticle(article: Article, storyId: string): void {
    this.#indexHeadline(this.#addMember(article, storyId), hashHeadline(article.headline));
  }

  /** Returns the articles of `storyId` in ingestion order, or none for an unknown id. */
  listStoryArticles(storyId: string): Article[] {
    return this.#storiesById.get(storyId)?.members.map((member) => member.article) ?? [];
  }

  /** Removes each story published more than 30 days before `now`, with all of its articles. */
  evictExpiredStories(now: Date): void {
    const cutoffTime = getRetentionCutoff(now).getTime();
    if (this.#earliestTime >= cutoffTime) return;

    const expiredStories: IndexedStory[] = [];
    this.#earliestTime = Infinity;
    for (const story of this.#storiesById.values()) {
      if (story.earliestTime < cutoffTime) expiredStories.push(story);
      else this.#earliestTime = Math.min(this.#earliestTime, story.earliestTime);
    }
    this.#unindexHeadlines(expiredStories);
    for (const { id, members } of expiredStories) {
      this.#storiesById.delete(id);
      for (const { article } of members) this.#membersByUrl.delete(article.url);
    }
  }

  /** Hashes the headline, and appends the UTC date while another story has that id. */
  #createStoryId({ publishedAt }: Article, normalizedHeadline: string): string {
    for (let text = normalizedHeadline; ; text += `\n${publishedAt.toISOString().slice(0, 10)}`) {
      const storyId = this.#hashText(text);
      if (!this.#storiesById.has(storyId)) return storyId;
    }
  }

  #addMember(article: Article, storyId: string): IndexedArticle {
    const publishedTime = article.publishedAt.getTime();
    const story = this.#storiesById.get(storyId) ?? {
      id: storyId,
      earliestTime: publishedTime,
      latestTime: publishedTime,
      members: [],
      profiles: [],
    };
    this.#lastSequence += 1;
    const member = { article, story, sequence: this.#lastSequence, headline: undefined };
    story.members.push(member);
    story.earliestTime = Math.min(story.earliestTime, publishedTime);
    story.latestTime = Math.max(story.latestTime, publishedTime);
    this.#earliestTime = Math.min(this.#earliestTime, publishedTime);
    this.#storiesById.set(storyId, story);
    this.#membersByUrl.set(article.url, member);
    return member;
  }

  #updateMember(member: IndexedArticle, article: Article): StoryAssignment {
    const { story } = member;
    if (member.article.headline === article.headline) {
      return { storyId: story.id, status: 'unchanged', article: member.article };
    }
    const { publishedAt, firstSeenAt } = member.article;
    member.article = { ...article, publishedAt, firstSeenAt };
    // A correction can change which headlines of the story are distinct and which come first.
    this.#unindexHeadlines([story]);
    for (const storyMember of story.members) {
      this.#indexHeadline(storyMember, hashHeadline(storyMember.article.headline));
    }
    return { storyId: story.id, status: 'corrected', article: member.article };
  }

  #indexHeadline(
    member: IndexedArticle,
    headline: HashedHeadline,
    knownProfile?: HeadlineProfile,
  ): void {
    const { article, story, sequence } = member;
    const { normalizedHeadline, tokenHashes, tokenMask } = headline;
    const publishedTime = article.publishedAt.getTime();
    const isRepeat =
      story.members.length > 1 &&
      this.#nearDuplicates.listStoriesWithHeadline(headline, publishedTime).includes(story);
    if (isRepeat) return;

    let profile: HeadlineProfile | undefined;
    if (story.profiles.length < MAX_PROFILE_COUNT) {
      profile = knownProfile ?? createHeadlineProfile(article, normalizedHeadline);
      story.profiles = story.profiles.concat(profile);
    }
    member.headline = {
      normalizedHeadline,
      tokenHashes,
      tokenMask,
      story,
      sequence,
      publishedTime,
      profile,
    };
    this.#nearDuplicates.addHeadline(member.headline);
    this.#events.addHeadline(member.headline);
  }

  #unindexHeadlines(stories: readonly IndexedStory[]): void {
    const members = stories.flatMap((story) => story.members);
    const headlines = members.flatMap((member) => member.headline ?? []);
    this.#nearDuplicates.removeHeadlines(headlines);
    this.#events.removeHeadlines(headlines);
    for (const member of members) member.headline = undefined;
    for (const story of stories) story.profiles = [];
  }
}
