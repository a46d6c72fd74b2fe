import { deviceRegistrationSchema } from '@dollar-docket/domain/devices/device-api';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { Clock } from '../clock';
import type { Database } from '../database/tables';
import { parseRequestValue, RequestError } from '../http/request-error';
import { acknowledgeMessage, listPendingMessages } from '../notifications/outbox-repository';
import { createDeviceRateLimiters } from './device-rate-limits';
import {
  deleteDevice,
  findDeviceByToken,
  updateLastSeenAt,
  type RegisteredDevice,
} from './device-repository';
import { saveRegistration } from './save-registration';

const BEARER_TOKEN = /^Bearer +(\S+)$/i;

const messageParametersSchema = z.object({ id: z.guid() });

/** A Fastify plugin that serves the `/device` requests. */
export async function registerDeviceRoutes(
  server: FastifyInstance,
  { database, clock }: { database: Database; clock: Clock },
): Promise<void> {
  const limiters = await createDeviceRateLimiters(server);
  server.decorateRequest('deviceId', '');

  /** Returns the device of `pushToken`, if any, and counts the request against its rate limit. */
  async function identifyDevice(
    request: FastifyRequest,
    reply: FastifyReply,
    pushToken: string,
  ): Promise<RegisteredDevice | undefined> {
    const device = await findDeviceByToken(database, pushToken);
    if (device) {
      request.setDecorator('deviceId', device.id);
      await limiters.limitRegisteredToken(request, reply);
    }
    return device;
  }

  /** Returns the id of the device that the bearer token belongs to. */
  async function authenticateDevice(request: FastifyRequest, reply: FastifyReply): Promise<string> {
    const pushToken = BEARER_TOKEN.exec(request.headers.authorization ?? '')?.[1];
    const device = pushToken && (await identifyDevice(request, reply, pushToken));
    if (!device) {
      await limiters.limitUnknownToken(request, reply);
      reply.header('www-authenticate', 'Bearer');
      throw new RequestError(
        401,
        'Authorization must hold the bearer token of a registered device',
      );
    }
    await updateLastSeenAt(database, device, clock.getCurrentTime());
    return device.id;
  }

  server.put('/device', async (request, reply) => {
    const registration = parseRequestValue(deviceRegistrationSchema, request.body);
    const device = await identifyDevice(request, reply, registration.pushToken);
    // A new deviceId starts a new counter, so a change of id counts as a new registration too.
    if (device?.id !== registration.deviceId) await limiters.limitNewRegistration(request, reply);

    const result = await saveRegistration(database, registration, clock.getCurrentTime());
    if (result === 'token-mismatch') {
      throw new RequestError(403, 'deviceId is registered with another pushToken');
    }
    return reply.code(204).send();
  });

  server.delete('/device', async (request, reply) => {
    await deleteDevice(database, await authenticateDevice(request, reply));
    return reply.code(204).send();
  });

  server.get('/device/messages', async (request, reply) => {
    const deviceId = await authenticateDevice(request, reply);
    const messages = await listPendingMessages(database, deviceId, clock.getCurrentTime());
    return reply.header('cache-control', 'no-store').send({ messages });
  });

  server.delete('/device/messages/:id', async (request, reply) => {
    const deviceId = await authenticateDevice(request, reply);
    const { id } = parseRequestValue(messageParametersSchema, request.params);
    await acknowledgeMessage(database, deviceId, id);
    return reply.code(204).send();
  });
}
