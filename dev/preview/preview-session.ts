import fastifyStatic from '@fastify/static';
import fastify from 'fastify';
import type { Page } from 'playwright-core';

import { LOOPBACK_HOST } from '../http-server';
import { launchChromium } from './launch-chromium';

/** The address at which an exported preview expects the server. */
const DEFAULT_API_URL = `http://${LOOPBACK_HOST}:3000`;

export const DEVICES = {
  smallPhone: { viewport: { width: 320, height: 640 }, insets: { top: 20, bottom: 0 } },
  phone: { viewport: { width: 393, height: 852 }, insets: { top: 47, bottom: 34 } },
  portraitTablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  tablet: { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
};

export interface PageOptions {
  /** Receives the page's API requests. */
  apiUrl: string;
  device?: keyof typeof DEVICES;
  colorScheme?: 'light' | 'dark';
  deviceScaleFactor?: number;
}

interface PreviewSession {
  /**
   * Returns a blank page with empty storage, like a fresh install. `page.goto('/')`
   * launches the app.
   */
  createPage: (options: PageOptions) => Promise<Page>;
  close: () => Promise<void>;
}

/** Serves the exported preview in `previewDirectory` on loopback, and launches Chromium. */
export async function startPreviewSession(previewDirectory: string): Promise<PreviewSession> {
  const browser = await launchChromium();
  const fileServer = fastify()
    .register(fastifyStatic, { root: previewDirectory })
    .setNotFoundHandler((_, reply) => reply.sendFile('index.html'));
  const baseURL = await fileServer.listen({ host: LOOPBACK_HOST, port: 0 });

  async function createPage({
    apiUrl,
    device = 'phone',
    ...contextOptions
  }: PageOptions): Promise<Page> {
    const { viewport, insets } = DEVICES[device];
    const context = await browser.newContext({
      baseURL,
      viewport,
      hasTouch: true,
      ...contextOptions,
    });
    await context.route(`${DEFAULT_API_URL}/**`, (route) =>
      route.continue({ url: route.request().url().replace(DEFAULT_API_URL, apiUrl) }),
    );
    const page = await context.newPage();
    const devtools = await context.newCDPSession(page);
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    return page;
  }

  return {
    createPage,
    close: async () => {
      await browser.close();
      await fileServer.close();
    },
  };
}
