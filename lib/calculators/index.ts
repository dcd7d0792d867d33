export {
  type Age,
  computeAge,
  computeDateDifference,
  type DateSpan,
  MONTHS_PER_YEAR,
} from './date-span';
export { computeEmi, type Emi, type Instalment } from './emi';
export { FIELD_RULES, type FieldRule, getFieldValue, parseField } from './field-rules';
export { computeGst, type Gst, GST_MODES, GST_RATES, type GstMode, type GstRate } from './gst';
export { describeLargeAmount } from './large-amount';
export { convertToPaise } from './money';
export { applyTextChange, formatFieldText, type Selection } from './number-editing';
export { parseDecimal } from './parse-decimal';
export { type ShareGroup, splitAmountByWeights, splitBill } from './split';
