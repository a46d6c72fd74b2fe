import type { Locator, Page } from 'playwright-core';

import { getButton } from '../../../dev/preview/page-actions';

export async function fetchFeed({ apiUrl }: { apiUrl: string }) {
  return (await fetch(`${apiUrl}/feed`)).json();
}

/** Returns the headlines of the rows mounted in `list`, from top to bottom. */
export async function listRowHeadlines(list: Locator) {
  const headlines = list.getByTestId('story-headline');
  await headlines.first().waitFor();
  return headlines.evaluateAll((elements) =>
    elements
      .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
      .map((element) => element.textContent.replaceAll('\u00a0', ' ')),
  );
}

/** Finds rows through Search, because the feed mounts only the rows near the viewport. */
export async function findStoryRow(page: Page, text: string) {
  await getButton(page, 'Search').click();
  await page.getByRole('textbox').fill(`"${text.slice(0, 70)}"`);
  const rows = page.getByTestId('search-results').getByTestId('story-row');
  await rows.first().waitFor();
  return rows;
}
