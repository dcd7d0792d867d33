import {
  computeEmi,
  computeGst,
  convertToPaise,
  type Emi,
  FIELD_RULES,
  type FieldRule,
  type Gst,
  MONTHS_PER_YEAR,
  parseField,
  type ShareGroup,
  splitAmountByWeights,
  splitBill,
} from '@/lib/calculators';

import type { CalculatorForms } from './calculator-forms';

/** `result` is `null` while a field is empty or invalid; `hasError` means invalid. */
type Evaluation<Result> = { result: Result | null; hasError: boolean };

export const TENURE_RULES = { months: FIELD_RULES.monthCount, years: FIELD_RULES.yearCount };

/** Calls `compute` with the fields' values, in order, when all are valid. */
function evaluateFields<Result>(
  fields: [text: string, rule: FieldRule][],
  compute: (...values: number[]) => Result,
): Evaluation<Result> {
  const parsedFields = fields.map(([text, rule]) => parseField(text, rule));
  const values = parsedFields.flatMap((field) => ('value' in field ? [field.value] : []));
  return {
    result: values.length === fields.length ? compute(...values) : null,
    hasError: parsedFields.some((field) => 'errorCode' in field && field.errorCode !== 'empty'),
  };
}

export function evaluateEmiForm(form: CalculatorForms['emi']): Evaluation<Emi> {
  const monthsPerUnit = form.tenureUnit === 'years' ? MONTHS_PER_YEAR : 1;
  return evaluateFields(
    [
      [form.amount, FIELD_RULES.principal],
      [form.rate, FIELD_RULES.annualRate],
      [form.tenure, TENURE_RULES[form.tenureUnit]],
    ],
    (rupees, rate, tenure) => computeEmi(rupees, rate, tenure * monthsPerUnit),
  );
}

export function evaluateGstForm(form: CalculatorForms['gst']): Evaluation<Gst> {
  return evaluateFields([[form.amount, FIELD_RULES.amount]], (rupees) =>
    computeGst(convertToPaise(rupees), form.rate, form.mode),
  );
}

export function evaluateBillForm(
  form: CalculatorForms['billSplit'],
): Evaluation<{ totalPaise: number; groups: ShareGroup[] }> {
  return evaluateFields(
    [
      [form.amount, FIELD_RULES.amount],
      [form.personCount, FIELD_RULES.personCount],
    ],
    (rupees, personCount) => {
      const totalPaise = convertToPaise(rupees);
      return { totalPaise, groups: splitBill(totalPaise, personCount) };
    },
  );
}

export function evaluateRentForm(
  form: CalculatorForms['rentSplit'],
): Evaluation<{ totalPaise: number; sharesPaise: number[] }> {
  const weightFields = form.weights.map((text): [string, FieldRule] => [text, FIELD_RULES.weight]);
  return evaluateFields(
    [[form.amount, FIELD_RULES.amount], ...weightFields],
    (rupees, ...weights) => {
      const totalPaise = convertToPaise(rupees);
      return { totalPaise, sharesPaise: splitAmountByWeights(totalPaise, weights) };
    },
  );
}
