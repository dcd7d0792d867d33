import type { ReactNode } from 'react';

export function CatalogProvider({ children }: { children: ReactNode }) {
  return children;
}
