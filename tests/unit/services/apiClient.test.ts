import { createApiClient } from '@/services/apiClient';
import { createEvent, deleteEvent, listEvents } from '@/services/eventService';
import { settleRequest } from '@dev/httpReplies';
import { createInMemoryApi } from '@dev/inMemoryApi/inMemoryApi';
import { signUpAccount } from '@tests/support/accounts';
import { EVENT_ID } from '@tests/support/factories';

const NEW_EVENT = { id: EVENT_ID, name: 'Spring Coast Workshop' };

function createReplyingClient(status: number, body: unknown, onUnauthorized?: () => void) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  const adapter = async (config) => settleRequest(config, { status, body: text });
  return createApiClient({ baseUrl: '', token: 'secret-token', adapter, onUnauthorized });
}

async function createSignedInClient() {
  const api = createInMemoryApi();
  return { api, client: (await signUpAccount('', api.adapter)).api };
}

afterEach(() => jest.useRealTimers());

it('reports a refusal with its code and record', async () => {
  const client = createReplyingClient(409, {
    code: 'event_closed',
    message: 'Closed',
    recordId: EVENT_ID,
  });

  await expect(createEvent(client, NEW_EVENT)).rejects.toMatchObject({
    problem: { kind: 'refused', status: 409, code: 'event_closed', recordId: EVENT_ID },
  });
});

it.each([408, 429, 500, 502])('reports status %i as temporary', async (status) => {
  await expect(listEvents(createReplyingClient(status, ''))).rejects.toMatchObject({
    problem: { kind: 'temporary', status },
  });
});

it.each([
  [200, '<html>Hotel login</html>'],
  [200, { captive: true }],
  [204, ''],
  [401, '<html>Hotel login</html>'],
  [403, { code: 'blocked', message: 'Blocked by policy' }],
  [404, 'Not Found'],
])("reports a %i reply that is not the API's as unreachable", async (status, body) => {
  await expect(createEvent(createReplyingClient(status, body), NEW_EVENT)).rejects.toMatchObject({
    problem: { kind: 'unreachable' },
  });
});

it("does not take a login page for a delete's success", async () => {
  const client = createReplyingClient(200, '<html>Hotel login</html>');

  await expect(deleteEvent(client, EVENT_ID)).rejects.toMatchObject({
    problem: { kind: 'unreachable' },
  });
});

it.each([
  ['unauthorized', 1],
  ['invalid_credentials', 0],
])(
  'answers a 401 with code %s by calling onUnauthorized %i times',
  async (code, expectedCallCount) => {
    const onUnauthorized = jest.fn();
    const client = createReplyingClient(401, { code, message: 'Refused' }, onUnauthorized);

    await Promise.allSettled([listEvents(client)]);

    expect(onUnauthorized).toHaveBeenCalledTimes(expectedCallCount);
  },
);

it('keeps ids and the token out of the error', async () => {
  const error = await deleteEvent(createReplyingClient(500, ''), EVENT_ID).catch(
    (reason) => reason,
  );

  expect({ ...error }).toEqual({
    name: 'ApiRequestError',
    route: 'DELETE /events/{id}',
    status: 500,
    problem: { kind: 'temporary', status: 500 },
  });
});

it('reports a request that takes 15 seconds as unreachable', async () => {
  const { api, client } = await createSignedInClient();
  jest.useFakeTimers();
  api.setDelayMs(20_000);

  const result = listEvents(client).catch((reason) => reason);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toMatchObject({ problem: { kind: 'unreachable' }, status: null });
});

it('reports a lost response as unreachable, although the write is stored', async () => {
  const { api, client } = await createSignedInClient();
  api.failNextRequest('lost_response');

  await expect(createEvent(client, NEW_EVENT)).rejects.toMatchObject({
    problem: { kind: 'unreachable' },
  });

  expect(await listEvents(client)).toMatchObject([NEW_EVENT]);
});
