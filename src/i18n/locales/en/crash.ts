export const crash = {
  title: 'Something went wrong',
  message: 'Kitroll couldn’t show this screen. Your records and any unsent changes are safe.',
  restart: 'Restart Kitroll',
};
