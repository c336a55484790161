import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { pressButton } from '@/testing/pressButton';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { buildDailySpins } from '@dev/api/rows';

import { openListening, RECORD, TODAY, YESTERDAY } from './openListening';

async function switchReminder(isOn: boolean) {
  fireEvent(screen.getByRole('switch', { name: 'Daily reminder' }), 'valueChange', isOn);
  await advanceTime();
}
const getScheduledReminders = ({ reminders }) => reminders.replaceAll.mock.lastCall[0];

test('the reminder names the streak that is at risk tonight', async () => {
  const { services } = await openListening(buildDailySpins(RECORD.id, YESTERDAY, 4));

  await switchReminder(true);

  expect(getScheduledReminders(services)[0]).toMatchObject({
    date: new Date(`${TODAY}T20:00:00`),
    title: 'Your 4-day streak ends at midnight',
  });
});

test('the reminder moves to tomorrow once a spin is logged', async () => {
  const { services } = await openListening([]);
  await switchReminder(true);

  await pressButton('Log spin');

  expect(getScheduledReminders(services)[0].date).toEqual(new Date('2027-01-21T20:00:00'));
});

test('the reminder is cancelled when switched off', async () => {
  const { services } = await openListening([]);
  await switchReminder(true);

  await switchReminder(false);

  expect(getScheduledReminders(services)).toEqual([]);
});

test('the reminder stays off and links to Settings when permission is denied', async () => {
  const { services } = await openListening([]);
  jest.mocked(services.reminders.requestPermission).mockResolvedValue(false);

  await switchReminder(true);
  await pressButton('Open Settings');

  expect(getScheduledReminders(services)).toEqual([]);
  expect(services.browser.openSettings).toHaveBeenCalled();
});

test('the reminder links to Settings when the permission was revoked in the background', async () => {
  const { services } = await openListening([]);
  await switchReminder(true);
  act(() => focusManager.setFocused(false));
  jest.mocked(services.reminders.hasPermission).mockResolvedValue(false);

  act(() => focusManager.setFocused(true));
  await advanceTime();

  expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('the reminder opens Listening when tapped', async () => {
  const { services } = await renderApp('/');
  const [onTap] = jest.mocked(services.reminders.subscribeToTaps).mock.lastCall;

  act(onTap);
  await advanceTime();

  expect(screen).toHavePathname('/listening');
});
