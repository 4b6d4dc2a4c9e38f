import { useReducer, type PropsWithChildren } from 'react';
import { Paywall } from './paywall/Paywall';
import { PaywallContext, type Wish } from './PaywallContext';
import { useStoreNews } from './useStoreNews';

interface Opening {
  wish?: Wish;
  key: number;
}

/** Each wish gets a paywall of its own, so one that is still leaving cannot take the next away. */
const withWish = ({ key }: Opening, wish: Wish | undefined): Opening => ({
  wish,
  key: key + 1,
});

export function PaywallProvider({ children }: PropsWithChildren) {
  const [{ wish, key }, setWish] = useReducer(withWish, { key: 0 });
  useStoreNews();

  return (
    <PaywallContext value={setWish}>
      {children}
      {wish && (
        <Paywall key={key} wish={wish} onGone={() => setWish(undefined)} />
      )}
    </PaywallContext>
  );
}
