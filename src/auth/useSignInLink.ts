import { useState } from 'react';
import { readSignInToken, type RequestOf } from '../../domain';
import { isPassing, type Problem } from '../api/problems';
import { signedInEmail } from '../api/signIn';
import { toast } from '../components';
import { useServices } from '../context/ServicesContext';
import { act, useAppDispatch, useIncomingLink } from '../store';
import { signInThrough } from './signInThunks';
import { confirmationEnded } from './state';
import { useAwaitedEmail } from './useLinkSender';

type Link = RequestOf<'redeemSignInLink'>;

/** Redeems a link that this phone asked for. Any other, and any that fails, is held for the person to decide on. */
export function useSignInLink(isSignedIn: boolean) {
  const dispatch = useAppDispatch();
  const { backend } = useServices();
  const awaitedEmail = useAwaitedEmail();
  const [stage, setStage] = useState<'idle' | 'checking' | 'asking'>('idle');
  const [held, setHeld] = useState<{ link: Link; problem?: Problem }>();

  async function redeem(link: Link) {
    const isConfirming =
      isSignedIn && !!link.email && link.email === awaitedEmail;
    const { reply, problem } = await dispatch(
      signInThrough(
        act(isConfirming ? 'confirmEmail' : 'redeemSignInLink', link),
      ),
    );
    setStage('idle');
    if (
      isConfirming &&
      (reply?.customToken || problem?.reason === 'identityTaken')
    ) {
      dispatch(confirmationEnded());
    }
    if (reply?.customToken) {
      if (isConfirming) {
        toast(`${reply.email} is confirmed`);
      }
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
    redeem({ token, email: awaitedEmail });
  });

  return { stage, held, redeem, dismiss: () => setStage('idle') };
}
