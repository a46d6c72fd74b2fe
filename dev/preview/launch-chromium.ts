import { chromium, type Browser } from 'playwright-core';
import which from 'which';

/** Launches the `chromium` on PATH, or the browser that CHROMIUM_PATH names. */
export async function launchChromium(): Promise<Browser> {
  const command = process.env.CHROMIUM_PATH ?? 'chromium';
  const executablePath = await which(command, { nothrow: true });
  if (executablePath === null) {
    throw new Error(`Chromium not found: command=${command}. Add it to PATH or set CHROMIUM_PATH.`);
  }
  return chromium.launch({ executablePath });
}
