import type { PropsWithChildren } from 'react';

export function PaywallProvider({ children }: PropsWithChildren) {
  return children;
}
