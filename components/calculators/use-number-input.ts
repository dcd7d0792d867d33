import { useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';

import { applyTextChange, type FieldRule, type Selection } from '@/lib/calculators';

type NumberInputProps = Pick<
  TextInputProps,
  'selection' | 'onChange' | 'onChangeText' | 'onSelectionChange'
>;

/** Both platforms report the cursor with a change, though React Native's .d.ts omits it. */
type ChangeData = { text: string; selection?: Selection };

/** TextInput props that group digits as the reader types, and keep the cursor beside its digit. */
export function useNumberInput(
  value: string,
  rule: FieldRule,
  onChange: (text: string) => void,
): NumberInputProps {
  const selectionRef = useRef<Selection>({ start: value.length, end: value.length });
  const reportedCursorRef = useRef<number>(undefined);
  // The selection is controlled only after a regrouping; a permanent one fights the native cursor.
  const [override, setOverride] = useState<{ text: string; selection: Selection } | null>(null);

  function handleChangeText(enteredText: string): void {
    const change = {
      previousText: value,
      previousSelection: selectionRef.current,
      text: enteredText,
      cursor: reportedCursorRef.current,
    };
    const { text, cursor } = applyTextChange(change, rule);
    const selection = { start: cursor, end: cursor };
    selectionRef.current = selection;
    setOverride(text === enteredText ? null : { text, selection });
    onChange(text);
  }

  return {
    selection: override?.text === value ? override.selection : undefined,
    // TextInput calls `onChange` immediately before `onChangeText`.
    onChange({ nativeEvent }: { nativeEvent: ChangeData }) {
      reportedCursorRef.current = nativeEvent.selection?.end;
    },
    onChangeText: handleChangeText,
    onSelectionChange({ nativeEvent }) {
      selectionRef.current = nativeEvent.selection;
      // An override from the same batch of events has not been applied yet, and must survive.
      setOverride((current) => (current === override ? null : current));
    },
  };
}
