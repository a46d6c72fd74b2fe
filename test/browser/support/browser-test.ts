import { expect, inject, test as baseTest } from 'vitest';

import { startPreviewSession, type PageOptions } from '../../../dev/preview/preview-session';
import { startSampleBackend } from '../../support/sample-backend';

/**
 * `backend` is the real server with the sample. `createPage` returns a fresh install, and `page` is
 * one on a phone that has launched against `backend`. An uncaught page error fails the test.
 */
export const test = baseTest.extend({
  previewDirectory: [inject('previewDirectory'), { scope: 'file' }],
  session: [
    async ({ previewDirectory }, provide) => {
      const session = await startPreviewSession(previewDirectory);
      await provide(session);
      await session.close();
    },
    { scope: 'file' },
  ],
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const backend = await startSampleBackend();
      await provide(backend);
      await backend.close();
    },
    { scope: 'file' },
  ],
  createPage: async ({ session }, provide) => {
    const pages = [];
    const pageErrors = [];
    await provide(async (options: PageOptions) => {
      const page = await session.createPage(options);
      pages.push(page.on('pageerror', (error) => pageErrors.push(error)));
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(pageErrors).toEqual([]);
  },
  page: async ({ createPage, backend }, provide) => {
    const page = await createPage({ apiUrl: backend.apiUrl });
    await page.goto('/');
    await page.getByTestId('story-row').first().waitFor();
    await provide(page);
  },
});
