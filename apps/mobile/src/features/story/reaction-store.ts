import { z } from 'zod';

import { createPersistedCollection } from '../../storage/persisted-collection';

export const REACTION_EMOJIS = ['👍', '😮', '😡', '😂', '💰'] as const;

export type ReactionEmoji = (typeof REACTION_EMOJIS)[number];

export const REACTION_LABELS: Record<ReactionEmoji, string> = {
  '👍': 'Like',
  '😮': 'Surprised',
  '😡': 'Angry',
  '😂': 'Funny',
  '💰': 'Big money',
};

const reactionSchema = z.object({
  storyId: z.string(),
  emoji: z.enum(REACTION_EMOJIS),
  at: z.iso.datetime(),
});

/** Keyed by story id. */
export const reactions = createPersistedCollection('reactions', reactionSchema);

export function useReaction(storyId: string): ReactionEmoji | undefined {
  return reactions.useRecords((records) => records.get(storyId)?.emoji);
}

/** Sets the story's reaction, or removes it if it already is `emoji`. */
export function toggleReaction(storyId: string, emoji: ReactionEmoji): Promise<void> {
  return reactions.update((records) => {
    const isSelected = records.get(storyId)?.emoji === emoji;
    return [[storyId, isSelected ? null : { storyId, emoji, at: new Date().toISOString() }]];
  });
}
