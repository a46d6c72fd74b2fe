import { registerRootComponent } from 'expo';

import { AppRoot } from './src/app-root';
import type { AppServices } from './src/services/app-services';
import { nativeArticleBrowser } from './src/services/article-browser';
import { createFeedClient } from './src/services/feed-client';
import { nativeNetworkMonitor } from './src/services/network-monitor';
import { parseApiUrl } from './src/services/parse-api-url';
import { nativeSystemUi } from './src/services/system-ui';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);

const services: AppServices = {
  articleBrowser: nativeArticleBrowser,
  feedClient: createFeedClient(apiUrl),
  networkMonitor: nativeNetworkMonitor,
  systemUi: nativeSystemUi,
};

registerRootComponent(() => <AppRoot services={services} />);
