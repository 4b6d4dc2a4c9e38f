import { useState } from 'react';
import { readSignInToken, type RequestOf } from '../../domain';
import { isPassing, type Problem } from '../api/problems';
import { signedInEmail } from '../api/signIn';
import { toast } from '../components';
import { useServices } from '../context/ServicesContext';
import { act, useAppDispatch, useAppSelector, useIncomingLink } from '../store';
import { signInThrough } from './signInThunks';

type Link = RequestOf<'redeemSignInLink'>;

/** Redeems a link that this phone asked for. Any other, and any that fails, is held for the person to decide on. */
export function useSignInLink(isSignedIn: boolean) {
  const dispatch = useAppDispatch();
  const { backend } = useServices();
  const awaitedEmail = useAppSelector(state => state.signIn.awaitedLink?.email);
  const [stage, setStage] = useState<'idle' | 'checking' | 'asking'>('idle');
  const [held, setHeld] = useState<{ link: Link; problem?: Problem }>();

  async function redeem(link: Link) {
    const { reply, problem } = await dispatch(
      signInThrough(act('redeemSignInLink', link)),
    );
    setStage('idle');
    if (reply?.customToken) {
      return;
    }
    if (reply && reply.email === signedInEmail(backend)) {
      toast(`You’re already signed in as ${reply.email}`);
    } else if (isSignedIn && problem && !isPassing(problem)) {
      toast(problem.message, { tone: 'error' });
    } else {
      setHeld({ link: { ...link, ...reply }, problem });
      setStage('asking');
    }
  }

  useIncomingLink(readSignInToken, token => {
    setStage('checking');
    redeem({ token, email: isSignedIn ? undefined : awaitedEmail });
  });

  return { stage, held, redeem, dismiss: () => setStage('idle') };
}
