import { planReminders } from '@/core/reminderSchedule';
import { buildDailySpins } from '@dev/api/rows';

const TIME = { hours: 20, minutes: 30 };
const MORNING = new Date(2027, 0, 10, 9);

test('the first reminder is today at the chosen time', () => {
  expect(planReminders([], TIME, MORNING)[0]?.date).toEqual(new Date(2027, 0, 10, 20, 30));
});

test('a day with a spin has no reminder', () => {
  const reminders = planReminders(buildDailySpins('a', '2027-01-10', 1), TIME, MORNING);

  expect(reminders[0]?.date).toEqual(new Date(2027, 0, 11, 20, 30));
});

test('a time that has passed today starts tomorrow', () => {
  const reminders = planReminders([], TIME, new Date(2027, 0, 10, 21));

  expect(reminders[0]?.date).toEqual(new Date(2027, 0, 11, 20, 30));
});

test('reminders cover two weeks', () => {
  expect(planReminders([], TIME, MORNING).at(-1)?.date).toEqual(new Date(2027, 0, 23, 20, 30));
});

test('only the day on which the streak is at risk names it', () => {
  const reminders = planReminders(buildDailySpins('a', '2027-01-09', 4), TIME, MORNING);

  expect(reminders.slice(0, 2).map(({ streakDays }) => streakDays)).toEqual([4, 0]);
});
