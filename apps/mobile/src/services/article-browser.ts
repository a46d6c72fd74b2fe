import { openBrowserAsync } from 'expo-web-browser';

import { runWithTimeout } from './run-with-timeout';

const PROBE_TIMEOUT_MS = 500;

export interface ArticleBrowser {
  /** Resolves to false only if the host of `url` is known to be unreachable. */
  probeUrl: (url: string) => Promise<boolean>;
  /** @throws If the browser rejects `url`. */
  openUrl: (url: string) => Promise<void>;
}

/**
 * The in-app browser reports no load failures, so a HEAD request tests the host first. Any status
 * counts as reachable, as does a slow host. Both platforms block cleartext requests from the app
 * but not from the browser, so an HTTP link is not probed.
 */
async function probeUrl(url: string): Promise<boolean> {
  if (!/^https:/i.test(url)) return true;
  return runWithTimeout(PROBE_TIMEOUT_MS, (signal) =>
    fetch(url, { method: 'HEAD', credentials: 'omit', redirect: 'manual', signal }).then(
      () => true,
      () => signal.aborted,
    ),
  );
}

export const nativeArticleBrowser: ArticleBrowser = {
  probeUrl,
  openUrl: async (url) => {
    await openBrowserAsync(url, { dismissButtonStyle: 'close', enableBarCollapsing: true });
  },
};
