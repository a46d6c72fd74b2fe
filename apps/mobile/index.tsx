import { registerRootComponent } from 'expo';

import { AppRoot } from './src/app-root';
import { registerBackgroundTask } from './src/features/notifications/background-task';
import { createNativeWidgetPublisher } from './src/features/widget/native-widget-publisher';
import type { AppServices } from './src/services/app-services';
import { nativeArticleBrowser } from './src/services/article-browser';
import { createDeviceClient } from './src/services/device-client';
import { createFeedClient } from './src/services/feed-client';
import { createNativeNotificationCenter } from './src/services/native-notification-center';
import { nativeNetworkMonitor } from './src/services/network-monitor';
import { parseApiUrl } from './src/services/parse-api-url';
import { createPushGateway } from './src/services/push-gateway';
import { persistedPushGatewayStorage } from './src/services/push-gateway-storage';
import { nativeSystemUi } from './src/services/system-ui';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);
const deviceClient = createDeviceClient(apiUrl);

const services: AppServices = {
  articleBrowser: nativeArticleBrowser,
  deviceClient,
  feedClient: createFeedClient(apiUrl),
  networkMonitor: nativeNetworkMonitor,
  pushGateway: createPushGateway({
    deviceClient,
    notificationCenter: createNativeNotificationCenter(),
    storage: persistedPushGatewayStorage,
  }),
  systemUi: nativeSystemUi,
  widgetPublisher: createNativeWidgetPublisher(),
};

void registerBackgroundTask(services);
registerRootComponent(() => <AppRoot services={services} />);
