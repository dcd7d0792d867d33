import { assertInteger, throwRangeError } from '@/lib/assertions';

import { divideRounded, MAX_RUPEES, PAISE_PER_RUPEE } from './money';

export const GST_RATES = [0, 3, 5, 12, 18, 28, 40] as const;
export const GST_MODES = ['add', 'remove'] as const;

export type GstRate = (typeof GST_RATES)[number];
/** 'add' takes an amount without tax; 'remove' takes one that includes it. */
export type GstMode = (typeof GST_MODES)[number];

export type Gst = {
  netPaise: number;
  taxPaise: number;
  /** An odd paisa of the tax goes to CGST. */
  cgstPaise: number;
  sgstPaise: number;
  grossPaise: number;
};

export function computeGst(amountPaise: number, ratePercent: GstRate, mode: GstMode): Gst {
  assertInteger('amountPaise', amountPaise, { min: 0, max: MAX_RUPEES * PAISE_PER_RUPEE });
  if (!GST_RATES.includes(ratePercent)) {
    throwRangeError('ratePercent', `one of ${GST_RATES.join(', ')}`, ratePercent);
  }
  if (!GST_MODES.includes(mode)) throwRangeError('mode', '"add" or "remove"', mode);

  const amountPercent = mode === 'add' ? 100 : 100 + ratePercent;
  const taxPaise = divideRounded(BigInt(amountPaise) * BigInt(ratePercent), BigInt(amountPercent));
  const netPaise = mode === 'add' ? amountPaise : amountPaise - taxPaise;
  const sgstPaise = Math.floor(taxPaise / 2);
  return {
    netPaise,
    taxPaise,
    cgstPaise: taxPaise - sgstPaise,
    sgstPaise,
    grossPaise: netPaise + taxPaise,
  };
}
