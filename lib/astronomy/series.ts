import { MS_PER_DAY } from '@/lib/civil-date';

import { MS_PER_CENTURY, toTerrestrialCenturies } from './time-scales';

/** amplitude · sin(phase + rate · T + chirp · T²), in radians, with T in TT centuries from J2000. */
export type PeriodicTerm = { amplitude: number; phase: number; rate: number; chirp: number };

/** The sum over n of Tⁿ · (polynomial[n] + the terms of termsByPower[n]). */
export type Series = { polynomial: number[]; termsByPower: PeriodicTerm[][] };

export type TimeFunction = (instant: number) => number;

/**
 * Returns the Taylor polynomial of degree 9 of `series` around the instant `epoch`.
 *
 * The derivatives of a sine reuse its sine and cosine, so all ten cost one pass over the terms.
 * They accumulate in local variables because array writes would dominate that pass on Hermes.
 * Amplitudes and rates change over centuries, and are held at their values at `epoch`.
 */
function expandSeries({ polynomial, termsByPower }: Series, epoch: number): TimeFunction {
  const centuries = toTerrestrialCenturies(epoch);
  const { sin, cos } = Math;
  // dN is the Nth derivative with respect to centuries.
  let [d0, d1, d2, d3, d4, d5, d6, d7, d8, d9] = [0, 0, 0, 0, 0, 0, 0, 0, 0, 0];

  for (let power = polynomial.length - 1; power >= 0; power--) {
    d1 = d1 * centuries + d0;
    d0 = d0 * centuries + (polynomial[power] ?? 0);
  }

  let amplitudeScale = 1;
  for (const terms of termsByPower) {
    for (const { amplitude, phase, rate, chirp } of terms) {
      const argument = phase + (rate + chirp * centuries) * centuries;
      const scaledAmplitude = amplitudeScale * amplitude;
      const sine = scaledAmplitude * sin(argument);
      const cosine = scaledAmplitude * cos(argument) * rate;
      // Differentiating twice multiplies a sine or cosine by -rate².
      const factor2 = -rate * rate;
      const factor4 = factor2 * factor2;
      const factor6 = factor4 * factor2;
      const factor8 = factor6 * factor2;
      d0 += sine;
      d1 += cosine;
      d2 += sine * factor2;
      d3 += cosine * factor2;
      d4 += sine * factor4;
      d5 += cosine * factor4;
      d6 += sine * factor6;
      d7 += cosine * factor6;
      d8 += sine * factor8;
      d9 += cosine * factor8;
    }
    amplitudeScale *= centuries;
  }

  return createTaylorPolynomial({ d0, d1, d2, d3, d4, d5, d6, d7, d8, d9 }, epoch);
}

type Derivatives = Record<`d${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}`, number>;

function createTaylorPolynomial(derivatives: Derivatives, epoch: number): TimeFunction {
  const { d0, d1, d2, d3, d4, d5, d6, d7, d8, d9 } = derivatives;
  return (instant) => {
    const x = (instant - epoch) / MS_PER_CENTURY;
    const tail = d5 + (x / 6) * (d6 + (x / 7) * (d7 + (x / 8) * (d8 + (x / 9) * d9)));
    return d0 + x * (d1 + (x / 2) * (d2 + (x / 3) * (d3 + (x / 4) * (d4 + (x / 5) * tail))));
  };
}

/**
 * Returns `series` as a function of the instant. It expands the series once for each segment of
 * `segmentDays` that is asked about. Segments lie on a fixed grid, so a value does not depend on
 * earlier calls.
 */
export function createSeriesEvaluator(series: Series, segmentDays: number): TimeFunction {
  const segmentMs = segmentDays * MS_PER_DAY;
  const expansions = new Map<number, TimeFunction>();
  let epoch = 0;
  let expansion: TimeFunction | undefined;
  return (instant) => {
    // A root search stays in one segment, so most calls skip the look-up.
    const offset = (instant - epoch) / segmentMs;
    if (!expansion || offset < -0.5 || offset >= 0.5) {
      epoch = Math.round(instant / segmentMs) * segmentMs;
      expansion = expansions.get(epoch) ?? expandSeries(series, epoch);
      expansions.set(epoch, expansion);
    }
    return expansion(instant);
  };
}
