import '@expo/metro-runtime';

import { AppRoot } from '@dollar-docket/mobile/src/app-root';
import type { AppServices } from '@dollar-docket/mobile/src/services/app-services';
import { nativeArticleBrowser } from '@dollar-docket/mobile/src/services/article-browser';
import { createDeviceClient } from '@dollar-docket/mobile/src/services/device-client';
import { createFeedClient } from '@dollar-docket/mobile/src/services/feed-client';
import { nativeNetworkMonitor } from '@dollar-docket/mobile/src/services/network-monitor';
import { nativeSystemUi } from '@dollar-docket/mobile/src/services/system-ui';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { getDevelopmentApiUrl } from './development-api-url';
import { fakeWidgetPublisher } from './fake-widget-publisher';
import { fakeNotificationCenter } from './notifications/fake-notification-center';
import { FakeNotificationHost } from './notifications/fake-notification-host';
import { createFakePushGateway } from './notifications/fake-push-gateway';
import { registerPreviewFont } from './preview-font';
import {
  createPreviewNetworkMonitor,
  previewArticleBrowser,
  previewSystemUi,
} from './preview-services';

const isBrowserPreview = Platform.OS === 'web';
const apiUrl = getDevelopmentApiUrl();
const deviceClient = createDeviceClient(apiUrl);
const pushGateway = createFakePushGateway(deviceClient, fakeNotificationCenter);

const services: AppServices = {
  articleBrowser: isBrowserPreview ? previewArticleBrowser : nativeArticleBrowser,
  deviceClient,
  feedClient: createFeedClient(apiUrl),
  networkMonitor: isBrowserPreview ? createPreviewNetworkMonitor(apiUrl) : nativeNetworkMonitor,
  pushGateway,
  systemUi: isBrowserPreview ? previewSystemUi : nativeSystemUi,
  widgetPublisher: fakeWidgetPublisher,
};

if (isBrowserPreview) registerPreviewFont();
registerRootComponent(() => (
  <FakeNotificationHost pushGateway={pushGateway}>
    <AppRoot services={services} />
  </FakeNotificationHost>
));
