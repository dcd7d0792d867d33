import { listFestivalsBetween } from '@/lib/calendar';
import { MS_PER_HOUR } from '@/lib/civil-date';
import {
  createDevice,
  DELHI,
  DIWALI,
  DIWALI_ID,
  KOLKATA,
  launchReminders,
} from '@/tests/reminders-harness';

const EKADASHI = { festivalId: 'ekadashi', date: '2027-10-11' } as const;
const EKADASHI_ID = '2027-10-11:ekadashi';
const IN_KOLKATA = { location: KOLKATA, style: 'bengali' } as const;

describe('a single reminder', () => {
  test('is scheduled for 18:00 on the day before', async () => {
    const app = await launchReminders();
    await app.controller.setReminder(DIWALI, true);
    expect([...app.notifications.scheduled.values()]).toEqual([
      {
        id: DIWALI_ID,
        title: 'Diwali is tomorrow',
        body: 'Friday, 29 October',
        notifyAt: Date.parse('2027-10-28T18:00:00+05:30'),
        data: { date: '2027-10-29' },
      },
    ]);
  });

  test('is stored once after a double tap', async () => {
    const { controller, getSelection } = await launchReminders();
    await Promise.all([controller.setReminder(DIWALI, true), controller.setReminder(DIWALI, true)]);
    expect(getSelection().singles).toEqual([DIWALI]);
  });

  test('is cancelled when it is deleted during its own scheduling', async () => {
    const app = await launchReminders();
    const { schedule } = app.notifications;
    let deletion: Promise<unknown> | undefined;
    app.notifications.schedule = async (request) => {
      deletion = app.controller.setReminder(DIWALI, false);
      await jest.advanceTimersByTimeAsync(50);
      await schedule(request);
    };
    await app.controller.setReminder(DIWALI, true);
    await deletion;
    expect(app.listScheduledIds()).toEqual([]);
  });

  test('is not scheduled again while nothing has changed', async () => {
    const app = await launchReminders(createDevice({ singles: [DIWALI] }));
    const schedule = jest.spyOn(app.notifications, 'schedule');
    await app.controller.reconcile();
    expect(schedule).not.toHaveBeenCalled();
  });

  test('is left for Android to deliver late', async () => {
    const app = await launchReminders(createDevice({ singles: [DIWALI] }));
    jest.setSystemTime(new Date('2027-10-28T18:20:00+05:30'));
    await app.controller.reconcile();
    expect(app.listScheduledIds()).toEqual([DIWALI_ID]);
  });

  test('is removed from storage a year later, when another is set', async () => {
    const app = await launchReminders(
      createDevice({ singles: [{ ...DIWALI, date: '2025-10-20' }] }),
    );
    await app.controller.setReminder(DIWALI, true);
    expect(app.getSelection().singles).toEqual([DIWALI]);
  });
});

describe('a change of settings or clock', () => {
  // Bengal keeps Vijaya Dashami on the day whose sunrise has Dashami.
  test('a new city moves a reminder with its festival', async () => {
    const device = createDevice({ singles: [{ festivalId: 'dussehra', date: '2027-10-09' }] });
    const app = await launchReminders(device);
    await app.changeContext(IN_KOLKATA);
    expect(app.listScheduledIds()).toEqual(['2027-10-10:dussehra']);
  });

  test('a new city moves an Ekadashi to the same Ekadashi', async () => {
    const app = await launchReminders(
      createDevice({ singles: [{ ...EKADASHI, date: '2028-02-06' }] }),
    );
    await app.changeContext(IN_KOLKATA);
    expect(app.listScheduledIds()).toEqual(['2028-02-07:ekadashi']);
  });

  test('a moved reminder is deleted by its new date', async () => {
    const app = await launchReminders(
      createDevice({ singles: [{ ...EKADASHI, date: '2028-02-06' }] }),
    );
    await app.changeContext(IN_KOLKATA);
    await app.controller.setReminder({ ...EKADASHI, date: '2028-02-07' }, false);
    expect(app.getSelection().singles).toEqual([]);
  });

  test('a new language rewords the notification', async () => {
    const app = await launchReminders(createDevice({ singles: [DIWALI] }));
    await app.changeContext({ language: 'hi' });
    expect(app.notifications.scheduled.get(DIWALI_ID)?.title).toMatch(/^[^a-z]+$/i);
  });

  test('a new time zone moves the notification to its own 18:00', async () => {
    const app = await launchReminders(createDevice({ singles: [DIWALI] }));
    app.clock.utcOffsetMs = -4 * MS_PER_HOUR;
    await app.controller.reconcile();
    expect(app.notifications.scheduled.get(DIWALI_ID)?.notifyAt).toBe(
      Date.parse('2027-10-28T18:00:00-04:00'),
    );
  });

  test('a clock that was years ahead loses no reminder', async () => {
    const app = await launchReminders(createDevice({ singles: [DIWALI] }));
    for (const time of ['2035-01-01T10:00:00Z', '2027-10-02T10:00:00Z']) {
      jest.setSystemTime(new Date(time));
      await app.controller.reconcile();
    }
    expect(app.listScheduledIds()).toEqual([DIWALI_ID]);
  });
});

describe('a series', () => {
  test('covers a year of its fasting day', async () => {
    const app = await launchReminders();
    await app.controller.setSeries('purnima', true);
    expect(app.listScheduledIds()).toHaveLength(12);
  });

  test('is refilled at a later launch', async () => {
    const device = createDevice({ series: ['main-festivals'] });
    await launchReminders(device);
    jest.setSystemTime(new Date('2029-01-01T10:00:00+05:30'));
    expect((await launchReminders(device)).listScheduledIds()).toContain(
      '2029-08-15:independence-day',
    );
  });

  test('loses only the occurrence that is switched off', async () => {
    const app = await launchReminders(createDevice({ series: ['ekadashi'] }));
    const otherIds = app.listScheduledIds().filter((id) => id !== EKADASHI_ID);
    await app.controller.setReminder(EKADASHI, false);
    expect(app.listScheduledIds()).toEqual(otherIds);
  });

  test('does not bring back a deleted single', async () => {
    const app = await launchReminders(createDevice({ singles: [EKADASHI], series: ['ekadashi'] }));
    await app.controller.setReminder(EKADASHI, false);
    expect(app.listScheduledIds()).not.toContain(EKADASHI_ID);
  });

  test('leaves its singles when it is switched off', async () => {
    const app = await launchReminders(createDevice({ singles: [EKADASHI], series: ['ekadashi'] }));
    await app.controller.setSeries('ekadashi', false);
    expect(app.listScheduledIds()).toEqual([EKADASHI_ID]);
  });

  test('forgets its exclusions when it is switched off and on', async () => {
    const device = createDevice({ series: ['ekadashi'], exclusions: [EKADASHI] });
    const app = await launchReminders(device);
    await app.controller.setSeries('ekadashi', false);
    await app.controller.setSeries('ekadashi', true);
    expect(app.listScheduledIds()).toContain(EKADASHI_ID);
  });
});

describe('more reminders than iOS holds', () => {
  const singles = listFestivalsBetween('2027-10-05', '2030-12-31', DELHI, 'purnimanta').slice(
    0,
    500,
  );

  test('all 500 are listed', async () => {
    const app = await launchReminders(createDevice({ singles }));
    expect(app.listPlannedIds()).toHaveLength(500);
  });

  test('a later launch schedules the next 60', async () => {
    const device = createDevice({ singles });
    await launchReminders(device);
    jest.setSystemTime(new Date('2028-06-01T10:00:00+05:30'));
    const app = await launchReminders(device);
    expect(app.listScheduledIds()).toEqual(app.listPlannedIds()?.slice(0, 60));
  });

  test('an earlier reminder takes the place of the latest', async () => {
    const app = await launchReminders(createDevice({ singles }));
    const idsBefore = app.listScheduledIds();
    await app.controller.setReminder({ festivalId: 'gandhi-jayanti', date: '2027-10-02' }, true);
    expect(app.listScheduledIds()).toEqual([
      '2027-10-02:gandhi-jayanti',
      ...idsBefore.slice(0, 59),
    ]);
  });
});

describe('the master switch', () => {
  test('cancels every notification', async () => {
    const app = await launchReminders(createDevice({ singles: [DIWALI], series: ['ekadashi'] }));
    await app.controller.setEnabled(false);
    expect(app.listScheduledIds()).toEqual([]);
  });

  test('restores nothing when it is turned on again', async () => {
    const app = await launchReminders(createDevice({ singles: [DIWALI], series: ['ekadashi'] }));
    await app.controller.setEnabled(false);
    await app.controller.setEnabled(true);
    expect(app.listPlannedIds()).toEqual([]);
  });

  test('blocks a new reminder while it is off', async () => {
    const { controller } = await launchReminders();
    await controller.setEnabled(false);
    expect(await controller.setReminder(DIWALI, true)).toBe('blocked');
  });
});
