import { create } from 'zustand';

import type { GstMode, GstRate } from '@/lib/calculators';

export type TenureUnit = 'months' | 'years';

/** A number is the text of its field. */
export type CalculatorForms = {
  emi: { amount: string; rate: string; tenure: string; tenureUnit: TenureUnit };
  gst: { amount: string; rate: GstRate; mode: GstMode };
  billSplit: { amount: string; personCount: string };
  rentSplit: { amount: string; weights: string[] };
  /** An `endDate` or `onDate` of `null` follows today's date. */
  dateDifference: { startDate: string | null; endDate: string | null };
  age: { birthDate: string | null; onDate: string | null };
};

export type CalculatorId = keyof CalculatorForms;

const INITIAL_FORMS: CalculatorForms = {
  emi: { amount: '', rate: '', tenure: '', tenureUnit: 'months' },
  gst: { amount: '', rate: 18, mode: 'add' },
  billSplit: { amount: '', personCount: '2' },
  rentSplit: { amount: '', weights: ['1', '1'] },
  dateDifference: { startDate: null, endDate: null },
  age: { birthDate: null, onDate: null },
};

/** In memory only: an entry outlives its screen, but not the app's process. */
const useFormsStore = create(() => INITIAL_FORMS);

export function useCalculatorForm<Id extends CalculatorId>(
  id: Id,
): [CalculatorForms[Id], (change: Partial<CalculatorForms[Id]>) => void] {
  const form = useFormsStore((forms) => forms[id]);
  return [
    form,
    (change) => useFormsStore.setState((forms) => ({ [id]: { ...forms[id], ...change } })),
  ];
}

export function clearCalculatorForm(id: CalculatorId): void {
  useFormsStore.setState({ [id]: INITIAL_FORMS[id] });
}
