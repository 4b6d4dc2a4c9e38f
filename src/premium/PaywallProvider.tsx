import { useState, type PropsWithChildren } from 'react';
import { Paywall } from './paywall/Paywall';
import { PaywallContext, type Wish } from './PaywallContext';
import { useStoreNews } from './useStoreNews';

export function PaywallProvider({ children }: PropsWithChildren) {
  const [wish, setWish] = useState<Wish>();
  useStoreNews();

  return (
    <PaywallContext value={setWish}>
      {children}
      {wish && <Paywall wish={wish} onGone={() => setWish(undefined)} />}
    </PaywallContext>
  );
}
