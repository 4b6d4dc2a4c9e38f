import { useEffect, type PropsWithChildren } from 'react';
import { profileFeed } from '../api/accounts';
import { useAppDispatch, useAppSelector, useFeed } from '../store';
import { SignInLinkPrompt } from './components/SignInLinkPrompt';
import { OpeningAccount } from './OpeningAccount';
import { SignedOutNavigator } from './SignedOutNavigator';
import { accountEntered } from './state';
import { useShutOutWatch } from './useShutOutWatch';

function SignedIn({ userId, children }: PropsWithChildren<{ userId: string }>) {
  const dispatch = useAppDispatch();
  // The phone remembers this, so someone returning waits for no server.
  const isReady = useAppSelector(state => state.account.isReady);
  const profile = useFeed(isReady ? profileFeed(userId) : undefined);

  useShutOutWatch(
    profile.data === null || profile.problem?.reason === 'notAllowed',
  );
  useEffect(() => {
    dispatch(accountEntered());
  }, [dispatch]);

  return isReady ? children : <OpeningAccount />;
}

/** Shows its children to someone who is signed in and has finished onboarding. */
export function AccountGate({ children }: PropsWithChildren) {
  const userId = useAppSelector(state => state.session.userId);
  return (
    <>
      {userId ? (
        <SignedIn userId={userId}>{children}</SignedIn>
      ) : (
        <SignedOutNavigator />
      )}
      <SignInLinkPrompt isSignedIn={userId !== null} />
    </>
  );
}
