import type { Scene } from '../support/scene';

const NOW = '2027-10-12T11:40:00+05:30';

function createMonthScene(name: string, options: Partial<Scene> = {}): Scene {
  return {
    name,
    path: '/calendar',
    now: NOW,
    reachState: (page) => page.getByTestId('calendar-month').waitFor(),
    ...options,
  };
}

function createDayScene(name: string, date: string, now = NOW): Scene {
  return {
    name,
    path: `/calendar?date=${date}`,
    now,
    reachState: (page) => page.getByRole('dialog').waitFor(),
  };
}

export const SCENES: Scene[] = [
  createMonthScene('calendar'),
  createMonthScene('calendar-invalid-link', { path: '/calendar?date=2027-02-30' }),
  createMonthScene('calendar-solar-next-month', {
    now: '2027-03-12T11:40:00+05:30',
    settings: { calendarStyle: 'tamil-vakya' },
    reachState: (page, t) => page.getByRole('button', { name: t('calendar.nextMonth') }).click(),
  }),
  createMonthScene('calendar-other-festivals', {
    reachState: (page, t) =>
      page.getByRole('button', { name: t('calendar.otherFestivals'), exact: true }).click(),
  }),
  createDayScene('day-festival', '2027-10-29'),
  createDayScene('day-ekadashi-too-late', '2027-10-25', '2027-10-24T19:00:00+05:30'),
  createDayScene('day-sankranti', '2028-01-15'),
  createDayScene('day-skipped-tithi', '2027-10-24'),
  {
    name: 'festivals',
    path: '/festivals',
    now: NOW,
    reachState: (page) => page.getByRole('radiogroup').waitFor(),
  },
  {
    name: 'festivals-no-match',
    path: '/festivals',
    async reachState(page, t) {
      await page.getByLabel(t('calendar.find.search'), { exact: true }).fill('000');
      await page.getByText(t('calendar.find.noMatchTitle')).waitFor();
    },
  },
];
