import type { Locator, Page } from 'playwright-core';

const LONG_PRESS_DURATION_MS = 900;

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function openTab(
  page: Page,
  name: 'Feed' | 'Watches' | 'Saved' | 'Insights',
): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function fillWatchForm(page: Page, term: string): Promise<void> {
  await openTab(page, 'Watches');
  await getButton(page, 'Add watch').click();
  await page.getByRole('textbox').fill(term);
}

export async function addWatch(page: Page, term: string, typeLabel = 'Word'): Promise<void> {
  await fillWatchForm(page, term);
  await page.getByRole('radio', { name: typeLabel }).click();
  await getButton(page, 'Save watch').click();
}

export async function longPressElement(element: Locator): Promise<void> {
  await element.click({ delay: LONG_PRESS_DURATION_MS });
}

export async function swipeRowOpen(row: Locator): Promise<void> {
  await row.hover();
  const bounds = await row.boundingBox();
  if (!bounds) throw new Error('row has no bounding box');
  const { mouse } = row.page();
  await mouse.down();
  await mouse.move(bounds.x, bounds.y + bounds.height / 2, { steps: 12 });
  await mouse.up();
}

/** Reloads the app without a connection. The bundle still loads, as it does on a phone. */
export async function relaunchOffline(page: Page, path = '/'): Promise<void> {
  await page.addInitScript("Object.defineProperty(navigator, 'onLine', { value: false })");
  await page.route(/\/(feed|device|health)\b/, (route) => route.abort('internetdisconnected'));
  await page.goto(path);
}
