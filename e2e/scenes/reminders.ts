import type { ParseKeys } from 'i18next';

import type { FakeNotifications } from '@/dev/stand-ins/notifications';

import type { Scene } from '../support/scene';

const SINGLES = [
  { festivalId: 'karwa-chauth', date: '2027-10-18' },
  { festivalId: 'diwali', date: '2027-10-29' },
];

function createScene(name: string, visibleKey: ParseKeys, series: string[] = []): Scene {
  return {
    name,
    path: '/reminders',
    now: '2027-10-12T11:40:00+05:30',
    stores: { 'dinavani.reminders': { singles: SINGLES, series } },
    reachState: (page, t) => page.getByText(t(visibleKey), { exact: true }).first().waitFor(),
  };
}

function overrideNotifications(overrides: Partial<FakeNotifications>): Scene['setUp'] {
  return (page) =>
    page.addInitScript((values) => {
      window.previewNotificationOverrides = values;
    }, overrides);
}

export const SCENES: Scene[] = [
  createScene('reminders', 'calendar.comingUp'),
  createScene('reminders-over-limit', 'calendar.comingUp', [
    'main-festivals',
    'ekadashi',
    'pradosh',
  ]),
  { ...createScene('reminders-empty', 'reminders.emptyTitle'), stores: {} },
  {
    ...createScene('reminders-disabled', 'reminders.emptyTitle'),
    settings: { remindersEnabled: false },
    stores: {},
  },
  {
    ...createScene('reminders-permission-denied', 'reminders.problems.permission'),
    setUp: overrideNotifications({ permission: 'denied' }),
  },
  {
    ...createScene('reminders-schedule-failed', 'reminders.problems.outOfSync'),
    setUp: overrideNotifications({ shouldFailScheduling: true }),
  },
  {
    ...createScene('reminders-series', 'calendar.comingUp', ['ekadashi']),
    async reachState(page, t) {
      await page.getByText(t('reminders.series.title'), { exact: true }).click();
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    ...createScene('reminders-turn-off', 'reminders.master.title'),
    path: '/settings',
    async reachState(page, t) {
      await page.getByRole('switch', { name: t('reminders.master.title') }).click();
      await page.getByRole('dialog').waitFor();
    },
  },
];
