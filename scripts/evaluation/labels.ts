import { CATEGORY_KEYS, type CategoryKey } from '@dollar-docket/domain/categories/category';
import { z } from 'zod';

const labelFieldsSchema = z.object({
  labels: z.array(z.enum([...CATEGORY_KEYS, 'none', 'foreign', 'borderline'])).nullish(),
  eventId: z.union([z.string(), z.number()]).nullish(),
});

export interface Labels {
  /** The correct categories. Empty for a row that the feed must drop. */
  categories: CategoryKey[];
  eventId: string | undefined;
}

/**
 * Returns undefined for a row that is not scored: one without labels, or labelled `borderline`.
 * @throws If `labels` or `eventId` is invalid, naming `rowNumber`.
 */
export function parseLabels(record: unknown, rowNumber: number): Labels | undefined {
  const { data: fields, error } = labelFieldsSchema.safeParse(record);
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
    throw new Error(`row ${rowNumber}: ${problems.join('; ')}`);
  }
  const labels = fields.labels ?? [];
  if (labels.length === 0 || labels.includes('borderline')) return undefined;
  return {
    categories: CATEGORY_KEYS.filter((category) => labels.includes(category)),
    eventId: fields.eventId?.toString(),
  };
}
