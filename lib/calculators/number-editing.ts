import { assertString } from '@/lib/assertions';
import { groupDigits } from '@/lib/format/numbers';

import { convertToAsciiDigits, hasValidGrouping } from './digits';
import { type FieldRule, getFieldValue } from './field-rules';
import { MAX_TEXT_LENGTH } from './parse-decimal';

export type Selection = { start: number; end: number };

export type TextChange = {
  previousText: string;
  previousSelection: Selection;
  text: string;
  /** The cursor in `text`, when the platform reports it. */
  cursor?: number;
};

export type FieldText = { text: string; cursor: number };

/** The previous text is `before + removed + after`, and the new one `before + inserted + after`. */
type Edit = { before: string; removed: string; inserted: string; after: string };

const PLAIN_NUMBER_PATTERN = /^\d*\.?\d*$/;

/** Leading zeros stay ungrouped, so that the first digit of 1,00,000 can be replaced. */
function groupPlainNumber(plainText: string): string {
  return plainText.replace(/^[1-9]\d*/, groupDigits);
}

function removeCommas(text: string): string {
  return text.replace(/,/g, '');
}

function isGroupedNumber(text: string): boolean {
  const [, integerText] = /^([\d,]*)(?:\.\d*)?$/.exec(text) ?? [];
  return integerText !== undefined && hasValidGrouping(integerText);
}

/** Rewrites a valid entry in the standard form: "1.5L" becomes "1,50,000". Other text is kept. */
export function formatFieldText(text: string, rule: FieldRule): string {
  const value = getFieldValue(text, rule);
  if (value === null) return text;
  const hasPaise = rule.unit === 'rupees' && !Number.isInteger(value);
  return groupPlainNumber(hasPaise ? value.toFixed(2) : String(value));
}

function findEdit({ previousText, previousSelection, text, cursor }: TextChange): Edit {
  const { start, end } = previousSelection;
  const expectedAfterLength =
    cursor === undefined ? previousText.length - end : text.length - cursor;
  let after = text.slice(Math.max(0, text.length - expectedAfterLength));
  while (!previousText.endsWith(after)) after = after.slice(1);

  const previousHead = previousText.slice(0, previousText.length - after.length);
  const head = text.slice(0, text.length - after.length);
  let before = start < end ? head.slice(0, start) : head;
  while (!previousHead.startsWith(before)) before = before.slice(0, -1);

  return {
    before,
    removed: previousHead.slice(before.length),
    inserted: head.slice(before.length),
    after,
  };
}

/** Whether the edit types digits, deletes one character, or replaces the selection with digits. */
function isDigitEdit({ removed, inserted }: Edit, { start, end }: Selection): boolean {
  const isSingleDeletion = removed.length === 1 && inserted === '';
  const isExplained = removed === '' || removed.length === end - start || isSingleDeletion;
  return isExplained && PLAIN_NUMBER_PATTERN.test(inserted);
}

/** The text on each side of the cursor. Deleting a comma deletes the digit beyond it. */
function splitAtCursor(edit: Edit, { start, end }: Selection): [string, string] {
  const { before, removed, inserted, after } = edit;
  if (removed !== ',' || inserted !== '' || start < end) return [before + inserted, after];
  const isForwardDeletion = start === before.length;
  return isForwardDeletion ? [before, after.slice(1)] : [before.slice(0, -1), after];
}

function regroup(head: string, tail: string): FieldText {
  const text = groupPlainNumber(head + tail);
  let cursor = 0;
  for (const character of head) cursor = text.indexOf(character, cursor) + 1;
  return { text, cursor };
}

/**
 * The text and cursor that a number field shows after `change`.
 *
 * Commas move only when they were valid before the change and the reader added none. Any other
 * text stays as entered, so that "8,5" gets an error instead of becoming 85.
 */
export function applyTextChange(change: TextChange, rule: FieldRule): FieldText {
  assertString('change.previousText', change.previousText);
  assertString('change.text', change.text);
  if (change.text.length > MAX_TEXT_LENGTH) {
    // One character over the limit keeps the text invalid.
    return { text: change.text.slice(0, MAX_TEXT_LENGTH + 1), cursor: MAX_TEXT_LENGTH + 1 };
  }

  const previousText = convertToAsciiDigits(change.previousText);
  const text = convertToAsciiDigits(change.text);
  const edit = findEdit({ ...change, previousText, text });
  const canMoveCommas =
    isGroupedNumber(previousText) && isDigitEdit(edit, change.previousSelection);

  if (canMoveCommas && PLAIN_NUMBER_PATTERN.test(removeCommas(text))) {
    const [head, tail] = splitAtCursor(edit, change.previousSelection);
    return regroup(removeCommas(head), removeCommas(tail));
  }
  if (PLAIN_NUMBER_PATTERN.test(text)) return regroup(edit.before + edit.inserted, edit.after);

  const isPaste = edit.inserted.length > 1;
  const shownText = isPaste ? formatFieldText(change.text, rule) : change.text;
  return { text: shownText, cursor: Math.max(0, shownText.length - edit.after.length) };
}
