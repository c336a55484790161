export const listening = {
  today: 'Today',
  yesterday: 'Yesterday',
  chipLabel_zero: 'Listening. No streak yet',
  chipLabel_one: 'Listening. {{count, number}}-day streak',
  chipLabel_other: 'Listening. {{count, number}}-day streak',
  risk: {
    title: '{{dayCount, number}}-day streak at risk',
    message: 'Play a record before midnight',
    action: 'Pick one',
  },
  logged: {
    today: 'Spin logged',
    yesterday: 'Spin logged for yesterday',
    streak: '{{dayCount, number}}-day streak',
  },
  errors: {
    spin_limit_reached: 'That’s 50 spins of this record in one day, the most Ringwear counts.',
    spin_in_future: 'That spin is dated in the future. Check this phone’s date and time.',
    impossible_local_date: 'That spin’s date and time don’t match. Check this phone’s time zone.',
  },
} as const;
