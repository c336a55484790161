import { act, renderRouter } from 'expo-router/testing-library';

import { ServicesProvider } from '@/providers/ServicesProvider';
import type { Services } from '@/services/device/services';
import { createFakeServices } from '@/testing/createFakeServices';
import { FakeApi } from '@dev/api/FakeApi';

/** Lets requests, storage writes and the timers of the next `durationMs` finish. */
export async function advanceTime(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Opens the whole app at `path` under fake timers, and waits for its first sync. */
export async function renderApp(
  path: string,
  api = new FakeApi(),
  services: Services = createFakeServices(api),
) {
  renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await advanceTime();
  await advanceTime();
  return { api, services };
}
