import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ComponentProps, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createRequiredContext } from '@/lib/context/create-required-context';

import { Notice } from './Notice';
import { useFloatingShadow } from './use-floating-shadow';

const TOAST_DURATION_MS = 5000;

/** `useShowError()` returns a function that shows a message above every screen for a few seconds. */
const [ShowErrorContext, useShowError] =
  createRequiredContext<(message: string) => void>('ShowErrorContext');
export { useShowError };

/** An error that floats below the screen's header. */
export function Toast({
  message,
  ...controls
}: Pick<ComponentProps<typeof Notice>, 'message' | 'action' | 'onClose'>) {
  const insets = useSafeAreaInsets();
  const shadow = useFloatingShadow();

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View className="absolute inset-x-4 rounded-card" style={{ top: insets.top + 64, ...shadow }}>
      <Notice tone="error" icon={CircleAlert} message={message} {...controls} />
    </View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<string | null>(null);

  useEffect(() => {
    if (message === null) return;
    const timer = setTimeout(() => setMessage(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ShowErrorContext value={setMessage}>
      {children}
      {message !== null && <Toast message={message} />}
    </ShowErrorContext>
  );
}
