import '@expo/metro-runtime';

import { AppRoot } from '@dollar-docket/mobile/src/app-root';
import type { AppServices } from '@dollar-docket/mobile/src/services/app-services';
import { nativeArticleBrowser } from '@dollar-docket/mobile/src/services/article-browser';
import { createFeedClient } from '@dollar-docket/mobile/src/services/feed-client';
import { nativeNetworkMonitor } from '@dollar-docket/mobile/src/services/network-monitor';
import { nativeSystemUi } from '@dollar-docket/mobile/src/services/system-ui';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { getDevelopmentApiUrl } from './development-api-url';
import { registerPreviewFont } from './preview-font';
import { previewArticleBrowser, previewSystemUi } from './preview-services';

const isBrowserPreview = Platform.OS === 'web';
const apiUrl = getDevelopmentApiUrl();

const services: AppServices = {
  articleBrowser: isBrowserPreview ? previewArticleBrowser : nativeArticleBrowser,
  feedClient: createFeedClient(apiUrl),
  networkMonitor: nativeNetworkMonitor,
  systemUi: isBrowserPreview ? previewSystemUi : nativeSystemUi,
};

if (isBrowserPreview) registerPreviewFont();
registerRootComponent(() => <AppRoot services={services} />);
