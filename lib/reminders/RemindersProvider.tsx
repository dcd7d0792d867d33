import type { ReactNode } from 'react';

export function RemindersProvider({ children }: { children: ReactNode }) {
  return children;
}
