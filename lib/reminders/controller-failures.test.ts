import fc from 'fast-check';

import {
  createDevice,
  DELHI,
  DIWALI,
  DIWALI_ID,
  KOLKATA,
  launchReminders,
} from '@/tests/reminders-harness';

import { isDeliverable } from './reminders-state';

const DUSSEHRA = { festivalId: 'dussehra', date: '2027-10-09' } as const;

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

describe('the permission', () => {
  test('is not requested at launch', async () => {
    expect((await launchReminders()).notifications.promptCount).toBe(0);
  });

  test('is no problem before the first use', async () => {
    expect((await launchReminders()).getProblem()).toBeNull();
  });

  test('is requested once for a double tap', async () => {
    const { controller, notifications } = await launchReminders();
    notifications.promptResult = 'requestable';
    await Promise.all([controller.setReminder(DIWALI, true), controller.setReminder(DIWALI, true)]);
    expect(notifications.promptCount).toBe(1);
  });

  test('when refused, stores no reminder', async () => {
    const app = await launchReminders();
    app.notifications.promptResult = 'denied';
    await app.controller.setReminder(DIWALI, true);
    expect(app.getSelection().singles).toEqual([]);
  });

  test('when refused once on Android, stays explained after the return to the foreground', async () => {
    const app = await launchReminders();
    app.notifications.promptResult = 'requestable';
    await app.controller.setReminder(DIWALI, true);
    await app.controller.reconcile();
    expect(app.getProblem()).toBe('permission');
  });

  test('when revoked, stops a reminder from showing as set', async () => {
    const app = await launchReminders(createDevice({ singles: [DIWALI] }));
    app.notifications.permission = 'denied';
    await app.controller.reconcile();
    expect(isDeliverable(app.controller.state.getState(), DIWALI_ID)).toBe(false);
  });

  test('when granted through the notice, schedules the stored reminders', async () => {
    const device = createDevice({ singles: [DIWALI] });
    device.notifications.permission = 'requestable';
    const app = await launchReminders(device);
    await app.controller.promptForPermission();
    expect(app.listScheduledIds()).toEqual([DIWALI_ID]);
  });

  test('when its request throws, is reported', async () => {
    const app = await launchReminders();
    app.notifications.requestPermission = () => Promise.reject(new Error('No activity'));
    await app.controller.setReminder(DIWALI, true);
    expect(app.getProblem()).toBe('outOfSync');
  });
});

describe('a failed schedule', () => {
  test('undoes the new reminder', async () => {
    const app = await launchReminders();
    app.notifications.shouldFailScheduling = true;
    expect(await app.controller.setReminder(DIWALI, true)).toBe('failed');
    expect(app.getSelection().singles).toEqual([]);
  });

  test('is detected when the system drops the request silently', async () => {
    const app = await launchReminders();
    app.notifications.schedule = () => Promise.resolve();
    expect(await app.controller.setReminder(DIWALI, true)).toBe('failed');
  });

  test('midway through a series leaves none of it scheduled', async () => {
    const app = await launchReminders();
    const { schedule, scheduled } = app.notifications;
    app.notifications.schedule = (request) =>
      scheduled.size < 5 ? schedule(request) : Promise.reject(new Error('Too many alarms'));
    await app.controller.setSeries('ekadashi', true);
    expect(app.listScheduledIds()).toEqual([]);
  });

  test('at launch keeps the reminder, marked as not set', async () => {
    const device = createDevice({ singles: [DIWALI] });
    device.notifications.shouldFailScheduling = true;
    const app = await launchReminders(device);
    expect(app.listPlannedIds()).toEqual([DIWALI_ID]);
    expect(isDeliverable(app.controller.state.getState(), DIWALI_ID)).toBe(false);
  });

  test('of a stored reminder does not delete it', async () => {
    const device = createDevice({ singles: [DIWALI] });
    device.notifications.shouldFailScheduling = true;
    const app = await launchReminders(device);
    await app.controller.setReminder(DIWALI, true);
    expect(app.getSelection().singles).toEqual([DIWALI]);
  });
});

describe('a failed cancellation', () => {
  async function deleteWithFailure() {
    const app = await launchReminders(createDevice({ singles: [DIWALI] }));
    app.notifications.shouldFailCancelling = true;
    await app.controller.setReminder(DIWALI, false);
    return app;
  }

  test('is reported', async () => {
    expect((await deleteWithFailure()).getProblem()).toBe('outOfSync');
  });

  test('is completed by a retry', async () => {
    const app = await deleteWithFailure();
    app.notifications.shouldFailCancelling = false;
    await app.controller.retry();
    expect(app.listScheduledIds()).toEqual([]);
  });
});

describe('the next launch', () => {
  test('completes a reminder whose process ended while scheduling', async () => {
    const device = createDevice();
    const { controller } = await launchReminders(device);
    jest.spyOn(device.notifications, 'schedule').mockReturnValueOnce(new Promise(() => undefined));
    void controller.setReminder(DIWALI, true);
    await jest.advanceTimersByTimeAsync(0);
    expect((await launchReminders(device)).listScheduledIds()).toEqual([DIWALI_ID]);
  });

  test('schedules a listed notification again, in case of a force-stop', async () => {
    const device = createDevice({ singles: [DIWALI] });
    await launchReminders(device);
    const schedule = jest.spyOn(device.notifications, 'schedule');
    await launchReminders(device);
    expect(schedule).toHaveBeenCalledTimes(1);
  });
});

describe('a store that cannot be read', () => {
  async function launchUnreadable() {
    const device = createDevice({ singles: [DIWALI] });
    await launchReminders(device);
    device.storage.shouldFailReads = true;
    return launchReminders(device);
  }

  test('cancels nothing', async () => {
    expect((await launchUnreadable()).listScheduledIds()).toEqual([DIWALI_ID]);
  });

  test('is reported', async () => {
    expect((await launchUnreadable()).getProblem()).toBe('unreadable');
  });

  test('blocks a new reminder', async () => {
    const { controller } = await launchUnreadable();
    expect(await controller.setReminder(DUSSEHRA, true)).toBe('blocked');
  });

  test('is read again by a retry', async () => {
    const app = await launchUnreadable();
    app.storage.shouldFailReads = false;
    await app.controller.retry();
    expect(app.listPlannedIds()).toEqual([DIWALI_ID]);
  });
});

test('after any overlapping changes and failures, a retry makes the system match the plan', async () => {
  type App = Awaited<ReturnType<typeof launchReminders>>;
  const actions: ((app: App, flag: boolean) => unknown)[] = [
    (app, isOn) => app.controller.setReminder(DIWALI, isOn),
    (app, isOn) => app.controller.setReminder(DUSSEHRA, isOn),
    (app, isOn) => app.controller.setSeries('main-festivals', isOn),
    (app, isOn) => app.controller.setEnabled(isOn),
    (app, isEast) => app.changeContext({ location: isEast ? KOLKATA : DELHI }),
    (app, shouldFail) => (app.notifications.shouldFailScheduling = shouldFail),
    (app, shouldFail) => (app.notifications.shouldFailCancelling = shouldFail),
  ];
  const step = fc.record({
    act: fc.constantFrom(...actions),
    flag: fc.boolean(),
    tickCount: fc.nat(40),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (steps) => {
      const app = await launchReminders();
      const results: unknown[] = [];
      for (const { act, flag, tickCount } of steps) {
        results.push(act(app, flag));
        for (let tick = 0; tick < tickCount; tick++) await Promise.resolve();
      }
      await Promise.all(results);
      Object.assign(app.notifications, {
        shouldFailScheduling: false,
        shouldFailCancelling: false,
      });
      await app.controller.retry();
      expect(app.listScheduledIds()).toEqual(app.listPlannedIds());
    }),
    { seed: 3, numRuns: 60 },
  );
});
