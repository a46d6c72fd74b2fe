import { TOP_STORY_COUNT } from '../stories/ranking';

/** Returns a single headline as it is, and several as up to three bullets and a remainder count. */
export function formatMessageBody(headlines: readonly string[]): string {
  if (headlines.length === 1) return headlines.join('');

  const lines = headlines.slice(0, TOP_STORY_COUNT).map((headline) => `• ${headline}`);
  const omittedCount = headlines.length - lines.length;
  if (omittedCount > 0) lines.push(`and ${omittedCount} more`);
  return lines.join('\n');
}
