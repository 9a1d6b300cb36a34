import { getLastNotificationResponse, scheduleNotificationAsync } from 'expo-notifications';

import { reminders } from './reminders';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  SchedulableTriggerInputTypes: { WEEKLY: 'weekly' },
  scheduleNotificationAsync: jest.fn(),
}));

test('the reminder repeats on Mondays at 09:00', async () => {
  await reminders.scheduleWeeklyReminder({ title: '', body: '' });

  expect(jest.mocked(scheduleNotificationAsync).mock.calls[0][0].trigger).toMatchObject({
    type: 'weekly',
    weekday: 2,
    hour: 9,
    minute: 0,
  });
});

test('a press that launched the app is reported on subscription', () => {
  jest.mocked(getLastNotificationResponse).mockReturnValue({ actionIdentifier: 'default' });
  const listener = jest.fn();

  reminders.subscribeToPress(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
