import type { WidgetContent, WidgetRow } from '../widget-content';

const ASCII_PUNCTUATION = /[!-/:-@[-`{-~]/g;

export interface WidgetRowProps extends Omit<WidgetRow, 'headline'> {
  headlineMarkdown: string;
}

/** Stored in UserDefaults, which rejects null. Both fields are absent before the first sync. */
export interface WidgetProps {
  updateLabel?: string;
  rows?: WidgetRowProps[];
}

function escapeMarkdown(text: string): string {
  return text.replace(ASCII_PUNCTUATION, '\\$&');
}

/**
 * The widget runtime drops a Text nested in a Text, so Markdown is the only way to style a span.
 * The amount is a link to the row's own story, because SwiftUI draws links in the tint color.
 */
function buildRowProps({ headline, ...row }: WidgetRow): WidgetRowProps {
  const amountMarkdown =
    headline.amount && `[**${escapeMarkdown(headline.amount)}**](<${row.url}>)`;
  return {
    ...row,
    headlineMarkdown:
      escapeMarkdown(headline.prefix) + amountMarkdown + escapeMarkdown(headline.suffix),
  };
}

export function buildWidgetProps({ updateLabel, rows }: WidgetContent): WidgetProps {
  return { updateLabel, rows: rows.map(buildRowProps) };
}
