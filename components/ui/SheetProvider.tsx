import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type Dispatch, type ReactNode, type SetStateAction, useEffect, useState } from 'react';
import { View } from 'react-native';

import { createRequiredContext } from '@/lib/context/create-required-context';

const [SetSheetCountContext, useSetSheetCount] =
  createRequiredContext<Dispatch<SetStateAction<number>>>('SetSheetCountContext');

/** Hosts the sheets, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        {/* Without `collapsable`, a change of `aria-hidden` would reparent the native screens. */}
        <View collapsable={false} aria-hidden={sheetCount > 0} className="flex-1">
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}

/** Counts the calling sheet as open while it is mounted. */
export function useRegisterSheet(): void {
  const setSheetCount = useSetSheetCount();
  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}
