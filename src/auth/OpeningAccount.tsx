import { useEffect, useState } from 'react';
import { useAnswer, useAppDispatch, useAppSelector } from '../store';
import { Onboarding } from './onboarding/Onboarding';
import OpeningScreen from './screens/OpeningScreen';
import { accountReadied } from './state';
import { useShutOutWatch } from './useShutOutWatch';

/** From a fresh sign-in to a ready account, by way of onboarding for someone new. */
export function OpeningAccount() {
  const dispatch = useAppDispatch();
  // Held here, because the store forgets the name as soon as the account is entered.
  const [displayName] = useState(
    useAppSelector(state => state.signIn.providerName ?? undefined),
  );
  const account = useAnswer('openAccount', { displayName });
  const isOnboarded = account.data?.isOnboarded;

  useShutOutWatch(account.problem?.reason === 'signedOut');
  useEffect(() => {
    if (isOnboarded) {
      dispatch(accountReadied());
    }
  }, [dispatch, isOnboarded]);

  return account.data && !isOnboarded ? (
    <Onboarding displayName={account.data.displayName} />
  ) : (
    <OpeningScreen account={account} />
  );
}
