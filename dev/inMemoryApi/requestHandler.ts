import type { InternalAxiosRequestConfig } from 'axios';

import { createErrorReply, createJsonReply, type HttpReply } from '../httpReplies';
import type { Database } from './database';
import { Refusal } from './refusal';
import { OWNER_ROUTES, PUBLIC_ROUTES } from './routes';

function parsePath(path: string): { template: string; eventId: string; recordId: string } {
  const [, resource, eventId = '', collection, recordId = ''] = path.split('/');
  const segments = ['/events', eventId && '{id}', collection, recordId && '{id}'];
  const template = resource === 'events' ? segments.filter(Boolean).join('/') : path;
  return { template, eventId, recordId };
}

function dispatchRequest(database: Database, config: InternalAxiosRequestConfig): unknown {
  const { template, eventId, recordId } = parsePath(config.url ?? '');
  const route = `${config.method?.toUpperCase()} ${template}`;
  const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : undefined;
  const publicHandler = PUBLIC_ROUTES[route];
  if (publicHandler) return publicHandler(database, body);

  const ownerHandler = OWNER_ROUTES[route];
  if (!ownerHandler) throw new Refusal('not_found', { message: `No handler for route=${route}.` });
  const token = String(config.headers.Authorization).replace('Bearer ', '');
  const ownerId = database.userIdsByToken.get(token);
  if (!ownerId) throw new Refusal('unauthorized');
  const since = Number(config.params?.since ?? 0);
  const idempotencyKey: string | undefined = config.headers['Idempotency-Key'];
  return ownerHandler(
    { database, ownerId },
    { token, eventId, recordId, since, idempotencyKey, body },
  );
}

export function handleRequest(database: Database, config: InternalAxiosRequestConfig): HttpReply {
  try {
    const result = dispatchRequest(database, config);
    if (result !== undefined) return createJsonReply(result);
    return { status: config.url === '/auth/reset' ? 202 : 204, body: '' };
  } catch (error) {
    if (error instanceof Refusal) return createErrorReply(error.body);
    throw error;
  }
}
