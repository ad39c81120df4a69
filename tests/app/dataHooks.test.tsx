import { renderHook, waitFor } from '@testing-library/react-native';

import { DependenciesContext } from '@/contexts/DependenciesContext';
import { SessionProvider } from '@/contexts/SessionContext';
import { SyncProvider } from '@/contexts/SyncContext';
import { useEventView } from '@/hooks/useEventView';
import { updateEvent } from '@/services/eventService';
import { buildId } from '@tests/support/factories';
import { createPhone } from '@tests/support/phone';
import { seedEvent } from '@tests/support/seed';

async function renderEventView(phone, eventId, expectedStatus) {
  const useObservedView = jest.fn(useEventView);
  const { result } = renderHook(() => useObservedView(eventId), {
    wrapper: ({ children }) => (
      <DependenciesContext value={phone}>
        <SessionProvider>
          <SyncProvider>{children}</SyncProvider>
        </SessionProvider>
      </DependenciesContext>
    ),
  });
  await waitFor(() => expect(result.current?.status).toBe(expectedStatus));
  return { result, renders: useObservedView.mock.calls };
}

it('does not re-render an event when only the sync status changes', async () => {
  const phone = await createPhone();
  const { event } = await seedEvent(phone.client);
  const { renders } = await renderEventView(phone, event.id, 'ready');
  await phone.setOnline(true);
  const renderCount = renders.length;

  await phone.setOnline(false);
  await phone.setOnline(true);

  expect(renders).toHaveLength(renderCount);
});

it('loads an uncached event by itself after reconnecting', async () => {
  const phone = await createPhone();
  const { event } = await seedEvent(phone.client);
  await updateEvent(phone.client, event.id, { status: 'closed' });
  await phone.setOnline(false);
  const { result } = await renderEventView(phone, event.id, 'error');

  await phone.setOnline(true);

  await waitFor(() => expect(result.current.status).toBe('ready'));
});

it('reports an event that the server does not have as not found', async () => {
  const phone = await createPhone();

  const { result } = await renderEventView(phone, buildId(), 'not_found');

  expect(result.current).toEqual({ status: 'not_found' });
});
