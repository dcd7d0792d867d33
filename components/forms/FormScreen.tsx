import { type ReactNode, useCallback, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { ScreenFrame, useContentPadding } from '@/components/ui/Screen';
import { createRequiredContext } from '@/lib/context/create-required-context';

const FIELD_CLEARANCE = 8;
/** Reserved while the typing footer is hidden, so that hiding it does not scroll the content. */
const TYPING_FOOTER_HEIGHT = 96;

type FormFocus = {
  reportFocus: (field: View | null) => void;
  reportBlur: (field: View | null) => void;
  revealFocusedField: () => void;
};

const [FormFocusContext, useFormFocus] = createRequiredContext<FormFocus>('FormFocusContext');
export { useFormFocus };

type FormScreenProps = {
  header: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
  /** Shown above the keyboard while a field has the focus. */
  typingFooter?: ReactNode;
};

/** A scrolling screen that keeps the focused FormGroup clear of the keyboard. */
export function FormScreen({ header, children, footer, typingFooter }: FormScreenProps) {
  const contentPadding = useContentPadding();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });
  const [focusedField, setFocusedField] = useState<View | null>(null);

  function revealField(field: View | null): void {
    if (!field || !contentRef.current) return;
    field.measureLayout(contentRef.current, (_left, fieldTop, _width, fieldHeight) => {
      const { top, height } = viewportRef.current;
      const minTop = fieldTop + fieldHeight + FIELD_CLEARANCE - height;
      const y = Math.min(Math.max(top, minTop), fieldTop);
      if (y !== top) scrollRef.current?.scrollTo({ y });
    });
  }

  // The next field's focus event can precede this field's blur event.
  const reportBlur = useCallback(
    (field: View | null) => setFocusedField((current) => (current === field ? null : current)),
    [],
  );

  const formFocus: FormFocus = {
    reportFocus(field) {
      setFocusedField(field);
      revealField(field);
    },
    reportBlur,
    revealFocusedField: () => revealField(focusedField),
  };

  return (
    <ScreenFrame header={header} footer={(focusedField && typingFooter) ?? footer}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentPadding}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          viewportRef.current.top = nativeEvent.contentOffset.y;
        }}
        onLayout={({ nativeEvent }) => {
          viewportRef.current.height = nativeEvent.layout.height;
          revealField(focusedField);
        }}
      >
        <View ref={contentRef} className="gap-3">
          <FormFocusContext value={formFocus}>{children}</FormFocusContext>
        </View>
        {typingFooter && !focusedField ? <View style={{ height: TYPING_FOOTER_HEIGHT }} /> : null}
      </ScrollView>
    </ScreenFrame>
  );
}
