import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from '@/testing/renderApp';

/** Presses the button called `name`, and lets the requests that it starts finish. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}
