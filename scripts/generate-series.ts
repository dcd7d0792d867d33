/**
 * Truncates the ELP/MPP02 and VSOP87D coefficients in `astronomia` into lib/astronomy/data/.
 *
 * Every output series is a function of TT centuries from J2000, in arcseconds or kilometres, with
 * longitudes measured from the J2000 equinox.
 */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import elp from 'astronomia/data/elpMppDeFull';
import vsop from 'astronomia/data/vsop87Dearth';
import { format, resolveConfig } from 'prettier';

import type { PeriodicTerm, Series } from '@/lib/astronomy/series';

/** Coefficient rows, keyed by the power of time that multiplies them. */
type SourceSeries = Record<string, number[][]>;

const OUTPUT_DIRECTORY = path.join(__dirname, '../lib/astronomy/data');
const ARCSECONDS_PER_RADIAN = 648_000 / Math.PI;
const KM_PER_AU = 149_597_870.7;
const CENTURIES_PER_MILLENNIUM = 10;

const MIN_AMPLITUDES = {
  moonLongitudeArcseconds: 0.02,
  moonLatitudeArcseconds: 1,
  moonDistanceKm: 30,
  sunLongitudeArcseconds: 0.01,
  sunDistanceKm: 10_000,
};

/** Turns the Earth's longitude of date into the Sun's from J2000: 180°, FK5 and precession. */
const EARTH_TO_SUN_ARCSECONDS = [648_000 - 0.09033, -5029.0966, -1.11113];

function roundTo(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

function roundTerm({ amplitude, phase, rate, chirp }: PeriodicTerm): PeriodicTerm {
  // A small term needs fewer digits of its argument for the same absolute error.
  const decimalCount = Math.max(3, Math.ceil(Math.log10(Math.abs(amplitude))) + 4);
  return {
    amplitude: roundTo(amplitude, 4),
    phase: roundTo(phase, decimalCount),
    rate: roundTo(rate, decimalCount),
    chirp: roundTo(chirp, decimalCount),
  };
}

/** Adds the terms of zero rate to `basePolynomial`, and drops periodic ones under `minAmplitude`. */
function truncateSeries(
  termsByPower: PeriodicTerm[][],
  minAmplitude: number,
  basePolynomial: number[] = [],
): Series {
  const polynomial = [...basePolynomial];
  termsByPower.forEach((terms, power) => {
    for (const { amplitude, phase } of terms.filter(({ rate }) => rate === 0)) {
      polynomial[power] = (polynomial[power] ?? 0) + amplitude * Math.sin(phase);
    }
  });
  const keptTerms = termsByPower.map((terms) =>
    terms
      .filter(({ amplitude, rate }) => rate !== 0 && Math.abs(amplitude) >= minAmplitude)
      .map(roundTerm),
  );
  while (keptTerms.at(-1)?.length === 0) keptTerms.pop();
  return {
    polynomial: Array.from(polynomial, (coefficient = 0) => roundTo(coefficient, 5)),
    termsByPower: keptTerms,
  };
}

/** ELP rows are sines. Their cubic and quartic phase terms stay under 0.01″ and are dropped. */
function readElpTerms(source: SourceSeries): PeriodicTerm[][] {
  return Object.values(source).map((rows) =>
    rows.map(([amplitude = 0, phase = 0, rate = 0, chirp = 0]) => ({
      amplitude,
      phase,
      rate,
      chirp,
    })),
  );
}

/** VSOP rows are cosines of time in millennia. `unitScale` converts their amplitudes. */
function readVsopTerms(source: SourceSeries, unitScale: number): PeriodicTerm[][] {
  return Object.values(source).map((rows, power) =>
    rows.map(([amplitude = 0, phase = 0, rate = 0]) => ({
      amplitude: (amplitude * unitScale) / CENTURIES_PER_MILLENNIUM ** power,
      phase: phase + Math.PI / 2,
      rate: rate / CENTURIES_PER_MILLENNIUM,
      chirp: 0,
    })),
  );
}

async function writeSeries(fileName: string, series: Record<string, Series>): Promise<void> {
  const filepath = path.join(OUTPUT_DIRECTORY, fileName);
  const options = await resolveConfig(filepath);
  await writeFile(filepath, await format(JSON.stringify(series), { ...options, filepath }));
  for (const [name, { termsByPower }] of Object.entries(series)) {
    console.log(`${fileName} ${name}: ${termsByPower.flat().length} terms`);
  }
}

async function generateSeries(): Promise<void> {
  await writeSeries('moon-series.json', {
    longitudeArcseconds: truncateSeries(
      readElpTerms(elp.L),
      MIN_AMPLITUDES.moonLongitudeArcseconds,
      elp.W1.map((radians) => radians * ARCSECONDS_PER_RADIAN),
    ),
    latitudeArcseconds: truncateSeries(readElpTerms(elp.B), MIN_AMPLITUDES.moonLatitudeArcseconds),
    distanceKm: truncateSeries(readElpTerms(elp.R), MIN_AMPLITUDES.moonDistanceKm),
  });
  await writeSeries('sun-series.json', {
    longitudeArcseconds: truncateSeries(
      readVsopTerms(vsop.L, ARCSECONDS_PER_RADIAN),
      MIN_AMPLITUDES.sunLongitudeArcseconds,
      EARTH_TO_SUN_ARCSECONDS,
    ),
    distanceKm: truncateSeries(readVsopTerms(vsop.R, KM_PER_AU), MIN_AMPLITUDES.sunDistanceKm),
  });
}

void generateSeries();
