import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { FieldError } from '@/components/ui/Field';

import { useFormFocus } from './FormScreen';

export type FocusHandlers = { onFocus: () => void; onBlur: () => void };

type FormGroupProps = {
  /** Renders the inputs, which must call the handlers. */
  children: (handlers: FocusHandlers) => ReactNode;
  error?: string;
};

/** Inputs and their error, which a FormScreen scrolls into view together. */
export function FormGroup({ children, error }: FormGroupProps) {
  const { reportFocus, reportBlur, revealFocusedField } = useFormFocus();
  const [group, setGroup] = useState<View | null>(null);

  // An input that is removed while it has the focus sends no blur event.
  useEffect(() => () => reportBlur(group), [group, reportBlur]);

  return (
    <View ref={setGroup} onLayout={revealFocusedField} className="gap-1">
      {children({ onFocus: () => reportFocus(group), onBlur: () => reportBlur(group) })}
      {error ? <FieldError>{error}</FieldError> : null}
    </View>
  );
}
