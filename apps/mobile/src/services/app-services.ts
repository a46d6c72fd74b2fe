import { createContext, useContext } from 'react';

import type { ArticleBrowser } from './article-browser';
import type { DeviceClient } from './device-client';
import type { FeedClient } from './feed-client';
import type { NetworkMonitor } from './network-monitor';
import type { PushGateway } from './push-gateway';
import type { SystemUi } from './system-ui';
import type { WidgetPublisher } from './widget-publisher';

/** The app's connections to the server and the device. Each entry point constructs its own. */
export interface AppServices {
  articleBrowser: ArticleBrowser;
  deviceClient: DeviceClient;
  feedClient: FeedClient;
  networkMonitor: NetworkMonitor;
  pushGateway: PushGateway;
  systemUi: SystemUi;
  widgetPublisher: WidgetPublisher;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
