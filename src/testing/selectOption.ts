import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from '@/testing/renderApp';

/** Presses the option called `name`, and lets the requests that it starts finish. */
export async function selectOption(role: 'radio' | 'checkbox' | 'tab', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}
