import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { dateArbitrary, PROPERTY_OPTIONS } from '@/tests/fixtures/panchang/helpers';

type Output = { offsetMinutes: number; results: unknown[] };

const DAYLIGHT_SAVING_DATES = ['2026-03-08', '2026-11-01'];
const dates = [
  ...DAYLIGHT_SAVING_DATES,
  ...fc.sample(dateArbitrary, { ...PROPERTY_OPTIONS, numRuns: 50 }),
];

// Jest's `process.env` is a copy, so only a new process can change the time zone.
function computeInTimeZone(timeZone: string): Output {
  const scriptPath = require.resolve('@/tests/fixtures/panchang/print-results');
  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', scriptPath, JSON.stringify(dates)],
    { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' },
  );
  return JSON.parse(output) as Output;
}

describe("the device's time zone", () => {
  let resultsInIndia: unknown[];

  beforeAll(() => {
    resultsInIndia = computeInTimeZone('Asia/Kolkata').results;
  });

  it.each([
    ['America/Los_Angeles', -480],
    ['UTC', 0],
    ['Pacific/Kiritimati', 840],
  ])('changes no result when it is %s', (timeZone, offsetMinutes) => {
    expect(computeInTimeZone(timeZone)).toEqual({ offsetMinutes, results: resultsInIndia });
  });
});
