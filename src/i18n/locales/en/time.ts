export const time = {
  today: 'Today',
  yesterday: 'Yesterday',
  underOneMinute: '< 1 min',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  days: '{{days, number}} d',
};
