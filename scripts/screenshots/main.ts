import { rm } from 'node:fs/promises';

import { exportPreview } from '../../dev/preview/export-preview';
import { DEVICES, startPreviewSession } from '../../dev/preview/preview-session';
import { startSampleBackend } from '../../test/support/sample-backend';
import { captureScreens } from './capture-screens';

/** Longer than every animation in the app. */
const CAPTURE_DELAY_MS = 800;

const previewDirectory = await exportPreview();
const session = await startPreviewSession(previewDirectory);
const backend = await startSampleBackend();
try {
  for (const device of Object.keys(DEVICES) as (keyof typeof DEVICES)[]) {
    for (const colorScheme of ['light', 'dark'] as const) {
      const outputDirectory = `screenshots/${device}-${colorScheme}`;
      const page = await session.createPage({
        apiUrl: backend.apiUrl,
        device,
        colorScheme,
        deviceScaleFactor: 2,
      });
      await captureScreens(page, async (name) => {
        await page.waitForTimeout(CAPTURE_DELAY_MS);
        await page.screenshot({ path: `${outputDirectory}/${name}.png` });
      });
      await page.context().close();
      console.log(`Wrote ${outputDirectory}`);
    }
  }
} finally {
  await backend.close();
  await session.close();
  await rm(previewDirectory, { recursive: true });
}
