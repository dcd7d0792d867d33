import { assertInteger, assertNumber } from '@/lib/assertions';

import { MONTHS_PER_YEAR } from './date-span';
import { FIELD_RULES } from './field-rules';
import { convertToPaise, divideRounded, PAISE_PER_RUPEE } from './money';

export type Instalment = {
  paymentPaise: number;
  principalPaise: number;
  interestPaise: number;
  /** What remains after this payment. */
  balancePaise: number;
};

export type Emi = {
  emiPaise: number;
  principalPaise: number;
  /** The totals are sums over `schedule`. */
  interestPaise: number;
  totalPaise: number;
  schedule: Instalment[];
  /** Whether every payment but the last equals `emiPaise`. */
  hasLevelPayments: boolean;
};

type Fraction = { numerator: bigint; denominator: bigint };
type Loan = { principalPaise: number; monthlyRate: Fraction; monthCount: number };

const RATE_UNITS_PER_PERCENT = 1e12;

// The limits of the difference between the EMI and the last payment.
const MAX_ADJUSTMENT_RATIO = 0.01;
const MAX_ADJUSTMENT_PAISE = 100 * PAISE_PER_RUPEE;

function findGreatestCommonDivisor(left: bigint, right: bigint): bigint {
  return right === 0n ? left : findGreatestCommonDivisor(right, left % right);
}

/** In lowest terms, which keeps its 600th power small: 8.5% a year is 17/2400 a month. */
function toMonthlyRate(annualRatePercent: number): Fraction {
  const numerator = BigInt(Math.round(annualRatePercent * RATE_UNITS_PER_PERCENT));
  const denominator = BigInt(100 * MONTHS_PER_YEAR * RATE_UNITS_PER_PERCENT);
  const divisor = findGreatestCommonDivisor(numerator, denominator);
  return { numerator: numerator / divisor, denominator: denominator / divisor };
}

/** P·r·(1+r)^n / ((1+r)^n − 1) in exact integers, rounded once. */
function computeEmiPaise({ principalPaise, monthlyRate, monthCount }: Loan): number {
  const { numerator, denominator } = monthlyRate;
  const principal = BigInt(principalPaise);
  const exponent = BigInt(monthCount);
  if (numerator === 0n) return divideRounded(principal, exponent);

  const growthNumerator = (denominator + numerator) ** exponent;
  const growthDenominator = denominator ** exponent;
  return divideRounded(
    principal * numerator * growthNumerator,
    denominator * (growthNumerator - growthDenominator),
  );
}

function computeInterestPaise({ monthlyRate }: Loan, balancePaise: number): number {
  return divideRounded(BigInt(balancePaise) * monthlyRate.numerator, monthlyRate.denominator);
}

function createInstalment(
  openingBalancePaise: number,
  principalPaise: number,
  interestPaise: number,
): Instalment {
  return {
    paymentPaise: principalPaise + interestPaise,
    principalPaise,
    interestPaise,
    balancePaise: openingBalancePaise - principalPaise,
  };
}

/**
 * Pays the EMI each month and settles the rounding in the last payment, as lenders do. Returns
 * `null` when the EMI's rounding, compounded over the loan, is too large for one payment.
 */
function createLevelSchedule(loan: Loan, emiPaise: number): Instalment[] | null {
  const schedule: Instalment[] = [];
  let balancePaise = loan.principalPaise;
  while (schedule.length < loan.monthCount - 1) {
    const interestPaise = computeInterestPaise(loan, balancePaise);
    const instalment = createInstalment(balancePaise, emiPaise - interestPaise, interestPaise);
    if (instalment.balancePaise <= 0) return null;
    schedule.push(instalment);
    balancePaise = instalment.balancePaise;
  }

  const last = createInstalment(
    balancePaise,
    balancePaise,
    computeInterestPaise(loan, balancePaise),
  );
  const tolerancePaise = Math.min(emiPaise * MAX_ADJUSTMENT_RATIO, MAX_ADJUSTMENT_PAISE);
  return Math.abs(last.paymentPaise - emiPaise) <= tolerancePaise ? [...schedule, last] : null;
}

/** The fraction of the principal that an unrounded EMI leaves with `remainingCount` months to go. */
function computeRemainingFraction(loan: Loan, remainingCount: number): number {
  const rate = Number(loan.monthlyRate.numerator) / Number(loan.monthlyRate.denominator);
  if (rate === 0) return remainingCount / loan.monthCount;
  const logGrowth = Math.log1p(rate);
  return Math.expm1(-remainingCount * logGrowth) / Math.expm1(-loan.monthCount * logGrowth);
}

/** Follows the balances of the unrounded EMI, so each payment is within two paise of the EMI. */
function createVaryingSchedule(loan: Loan): Instalment[] {
  const schedule: Instalment[] = [];
  let balancePaise = loan.principalPaise;
  for (let remainingCount = loan.monthCount - 1; remainingCount >= 0; remainingCount -= 1) {
    const nextBalancePaise = Math.round(
      loan.principalPaise * computeRemainingFraction(loan, remainingCount),
    );
    const interestPaise = computeInterestPaise(loan, balancePaise);
    schedule.push(createInstalment(balancePaise, balancePaise - nextBalancePaise, interestPaise));
    balancePaise = nextBalancePaise;
  }
  return schedule;
}

/** The monthly payment of a reducing-balance loan, and a schedule that ends at exactly zero. */
export function computeEmi(
  principalRupees: number,
  annualRatePercent: number,
  monthCount: number,
): Emi {
  assertNumber('principalRupees', principalRupees, FIELD_RULES.principal);
  assertNumber('annualRatePercent', annualRatePercent, FIELD_RULES.annualRate);
  assertInteger('monthCount', monthCount, FIELD_RULES.monthCount);

  const principalPaise = convertToPaise(principalRupees);
  const loan = { principalPaise, monthlyRate: toMonthlyRate(annualRatePercent), monthCount };

  const emiPaise = computeEmiPaise(loan);
  const levelSchedule = createLevelSchedule(loan, emiPaise);
  const schedule = levelSchedule ?? createVaryingSchedule(loan);
  const interestPaise = schedule.reduce((sum, instalment) => sum + instalment.interestPaise, 0);
  return {
    emiPaise,
    principalPaise,
    interestPaise,
    totalPaise: principalPaise + interestPaise,
    schedule,
    hasLevelPayments: levelSchedule !== null,
  };
}
