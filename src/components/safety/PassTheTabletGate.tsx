// SEAM
import type { ReactNode } from 'react';

export function PassTheTabletGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
