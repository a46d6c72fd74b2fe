import {
  pushMessageSchema,
  type DeviceRegistration,
  type PushMessage,
} from '@dollar-docket/domain/devices/device-api';
import { z } from 'zod';

import { API_TIMEOUT_MS } from './feed-client';
import { runWithTimeout } from './run-with-timeout';

const messageListSchema = z.object({ messages: z.array(z.unknown()) });

/** The `/device` requests. Each rejects with a `DeviceRequestError` on an error status. */
export interface DeviceClient {
  putRegistration: (registration: DeviceRegistration) => Promise<void>;
  deleteRegistration: (pushToken: string) => Promise<void>;
  /** Skips invalid messages, such as those of a type that this version does not know. */
  listMessages: (pushToken: string) => Promise<PushMessage[]>;
  acknowledgeMessage: (pushToken: string, messageId: string) => Promise<void>;
}

export class DeviceRequestError extends Error {
  override name = 'DeviceRequestError';
  readonly status: number;

  constructor(status: number) {
    super(`device request failed: status=${status}`);
    this.status = status;
  }
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof DeviceRequestError && error.status === status;
}

function createAuthorizedRequest(method: 'GET' | 'DELETE', pushToken: string): RequestInit {
  return { method, headers: { Authorization: `Bearer ${pushToken}` } };
}

export function createDeviceClient(apiUrl: string): DeviceClient {
  function sendRequest(path: string, request: RequestInit): Promise<string> {
    return runWithTimeout(API_TIMEOUT_MS, async (signal) => {
      const response = await fetch(apiUrl + path, { ...request, signal });
      if (!response.ok) throw new DeviceRequestError(response.status);
      return response.text();
    });
  }

  return {
    putRegistration: async (registration) => {
      await sendRequest('/device', {
        method: 'PUT',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(registration),
      });
    },
    deleteRegistration: async (pushToken) => {
      await sendRequest('/device', createAuthorizedRequest('DELETE', pushToken));
    },
    listMessages: async (pushToken) => {
      const body = await sendRequest('/device/messages', createAuthorizedRequest('GET', pushToken));
      const { messages } = messageListSchema.parse(JSON.parse(body));
      return messages.flatMap((message) => pushMessageSchema.safeParse(message).data ?? []);
    },
    acknowledgeMessage: async (pushToken, messageId) => {
      const path = `/device/messages/${encodeURIComponent(messageId)}`;
      await sendRequest(path, createAuthorizedRequest('DELETE', pushToken));
    },
  };
}
