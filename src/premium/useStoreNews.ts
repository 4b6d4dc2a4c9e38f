import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useAppDispatch, useIsOnline } from '../store';
import { redeemReceipts, redeemUnanswered } from './receipts';

/** Passes on what the store reports, and whatever could not be passed on before. */
export function useStoreNews() {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const isOnline = useIsOnline();

  useEffect(
    () =>
      billing.onEntitlementChange(receipt =>
        dispatch(redeemReceipts([receipt])),
      ),
    [billing, dispatch],
  );

  useEffect(() => {
    if (isOnline) {
      dispatch(redeemUnanswered());
    }
  }, [dispatch, isOnline]);
}
