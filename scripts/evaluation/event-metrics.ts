import { groupBy } from '@dollar-docket/domain/collections/group-by';

import type { Ratio } from './ratio';
import type { ScoredRow } from './scored-row';

/**
 * The first row of a repeated story or hidden event, and the row that it repeats or that hides it.
 */
export interface EventError {
  row: ScoredRow;
  otherRow: ScoredRow;
}

interface EventMetrics {
  duplicateRate: Ratio;
  hiddenEventRate: Ratio;
  duplicates: EventError[];
  hiddenEvents: EventError[];
}

/** Returns the first row of the most frequent event in `storyRows`. Ties go to the earliest. */
function findRepresentativeRow(storyRows: readonly ScoredRow[]): ScoredRow | undefined {
  const eventGroups = [...groupBy(storyRows, (row) => row.eventId).values()];
  return eventGroups.sort((left, right) => right.length - left.length)[0]?.[0];
}

/**
 * Scores the kept rows that have a category label and an `eventId`. `rows` must be in date order.
 */
export function calculateEventMetrics(rows: readonly ScoredRow[]): EventMetrics {
  const eventRows = rows.filter(
    (row) => row.story && row.categories.length > 0 && row.eventId !== undefined,
  );
  const representativeRows = [...groupBy(eventRows, (row) => row.story).values()].flatMap(
    (storyRows) => findRepresentativeRow(storyRows) ?? [],
  );
  const representativesByEvent = groupBy(representativeRows, (row) => row.eventId);
  const representativeByStory = new Map(representativeRows.map((row) => [row.story, row]));
  const rowsByEvent = groupBy(eventRows, (row) => row.eventId);

  const duplicates = representativeRows.flatMap((row) => {
    const otherRow = representativesByEvent.get(row.eventId)?.[0];
    return otherRow && otherRow !== row ? { row, otherRow } : [];
  });
  const hiddenEvents = [...rowsByEvent].flatMap(([eventId, [row]]) => {
    const otherRow = representativeByStory.get(row?.story);
    return row && otherRow && !representativesByEvent.has(eventId) ? { row, otherRow } : [];
  });
  return {
    duplicateRate: { numerator: duplicates.length, denominator: representativeRows.length },
    hiddenEventRate: { numerator: hiddenEvents.length, denominator: rowsByEvent.size },
    duplicates,
    hiddenEvents,
  };
}
