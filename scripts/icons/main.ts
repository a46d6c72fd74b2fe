import { fileURLToPath } from 'node:url';

import { launchChromium } from '../../dev/preview/launch-chromium';
import { IMAGE_ASSETS } from './image-assets';

const OUTPUT_DIRECTORY = new URL('../../apps/mobile/assets/', import.meta.url);

const browser = await launchChromium();
try {
  const page = await browser.newPage();
  for (const [fileName, { svg, size }] of Object.entries(IMAGE_ASSETS)) {
    const path = fileURLToPath(new URL(fileName, OUTPUT_DIRECTORY));
    await page.setViewportSize(size);
    await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
    await page.screenshot({ path, omitBackground: true });
    console.log(`Wrote ${path}`);
  }
} finally {
  await browser.close();
}
