import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createFormatter } from '@/lib/format';

import { pickDate } from '../support/form-actions';
import type { Scene } from '../support/scene';

/** Fills the screen's text fields in order. The last one keeps the focus. */
async function fillInOrder(page: Page, texts: string[]) {
  for (const [index, text] of texts.entries())
    await page.getByRole('textbox').nth(index).fill(text);
}

async function showResult(page: Page) {
  await page.getByTestId('result-card').last().scrollIntoViewIfNeeded();
}

function createResultScene(name: string, calculator: string, texts: string[]): Scene {
  return {
    name,
    path: `/calculators/${calculator}`,
    async reachState(page, t) {
      await fillInOrder(page, texts);
      await page.getByRole('button', { name: t('calculators.done'), exact: true }).click();
      await showResult(page);
    },
  };
}

function createScheduleScene(name: string, texts: string[]): Scene {
  return {
    name,
    path: '/calculators/emi',
    async reachState(page, t) {
      await fillInOrder(page, texts);
      await page.getByRole('button', { name: t('calculators.emi.schedule') }).click();
      await page.getByRole('listitem').first().waitFor();
    },
  };
}

function formatDay(t: TFunction, date: string) {
  return createFormatter(t).formatDate(date, 'dayMonthYear');
}

export const SCENES: Scene[] = [
  {
    name: 'calculators',
    path: '/calculators',
    reachState: (page, t) => page.getByText(t('calculators.age.description')).waitFor(),
  },
  {
    name: 'emi-empty',
    path: '/calculators/emi',
    reachState: (page, t) => page.getByText(t('calculators.awaitingInput')).waitFor(),
  },
  {
    name: 'emi-errors',
    path: '/calculators/emi',
    async reachState(page, t) {
      await fillInOrder(page, ['2000 crore', '8,5', '601']);
      await page.getByText(t('calculators.awaitingCorrection')).waitFor();
    },
  },
  createResultScene('emi', 'emi', ['1000000', '12', '12']),
  createScheduleScene('emi-schedule', ['5000000', '8.5', '240']),
  createScheduleScene('emi-schedule-limits', ['10000000000', '50', '600']),
  createResultScene('gst', 'gst', ['1234567.50']),
  createResultScene('bill-split', 'bill-split', ['100', '3']),
  {
    name: 'rent-split',
    path: '/calculators/rent-split',
    async reachState(page, t) {
      await page.getByRole('button', { name: t('calculators.addPerson') }).click();
      await fillInOrder(page, ['32000', '120', '100', '80']);
      await page.getByTestId('summary-bar').waitFor();
    },
  },
  {
    name: 'date-difference',
    path: '/calculators/date-difference',
    async reachState(page, t) {
      await pickDate(page, t('calculators.dateDifference.start'), [formatDay(t, '2027-01-01')]);
      await showResult(page);
    },
  },
  {
    name: 'age',
    path: '/calculators/age',
    async reachState(page, t) {
      const choices = ['1990–1999', '1996', t('format.months.1'), formatDay(t, '1996-02-29')];
      await pickDate(page, t('birthStar.date'), choices);
      await showResult(page);
    },
  },
];
