import { createI18n } from '@/lib/i18n/create-i18n';
import { DELHI } from '@/tests/reminders-harness';

import { buildNotification, parseNotificationDate } from './notification-content';

const { t } = createI18n('en');
const SCHEDULE = { id: 'id', notifyAt: 1 };

test('a notification names the Ekadashi and its date', () => {
  const occurrence = { festivalId: 'ekadashi', ekadashiName: 'rama', date: '2027-10-25' } as const;
  expect(buildNotification({ ...occurrence, ...SCHEDULE }, DELHI, t)).toMatchObject({
    title: 'Rama Ekadashi is tomorrow',
    body: 'Monday, 25 October',
  });
});

test('a notification for Eid says that the date depends on the moon sighting', () => {
  const reminder = { festivalId: 'eid-al-fitr', date: '2027-03-10', ...SCHEDULE } as const;
  expect(buildNotification(reminder, DELHI, t).body).toContain('subject to moon sighting');
});

test.each([
  undefined,
  null,
  'x',
  {},
  { date: 20271029 },
  { date: '2027-02-30' },
  { date: '2101-01-01' },
])('notification data %j has no date', (data) => {
  expect(parseNotificationDate(data)).toBeNull();
});
