import { useState } from 'react';
import { profileFeed } from '../../api/accounts';
import { callServer } from '../../api/callServer';
import { appleGrantFor, endSignIn } from '../../api/signIn';
import { accountDeleted, tokenAwaited } from '../../auth/state';
import { useServices } from '../../context/ServicesContext';
import type { ProviderProof } from '../../services/identity';
import {
  useAnswer,
  useAppDispatch,
  useFeed,
  useRequest,
  useUserId,
} from '../../store';

export function useDeletion() {
  const dispatch = useAppDispatch();
  const { backend, identity } = useServices();
  const methods = useFeed(profileFeed(useUserId())).data?.authMethods ?? [];
  const signIn = useAnswer('checkSignIn', {});
  const [appleCode, setAppleCode] = useState<string>();

  async function revokeApple() {
    const proof = appleCode
      ? { code: appleCode }
      : await identity.prove('apple');
    if (proof?.code) {
      await identity.revokeApple(await appleGrantFor(backend, proof.code));
    }
    return proof ? 'revoked' : 'backedOut';
  }

  const deletion = useRequest(async () => {
    // Closing Apple's sheet is a change of mind, but trouble at Apple must not keep anyone from leaving.
    if (
      methods.includes('apple') &&
      (await revokeApple().catch(console.warn)) === 'backedOut'
    ) {
      return;
    }
    dispatch(tokenAwaited(true));
    try {
      await callServer(backend, { action: 'deleteAccount', input: {} });
    } catch (error) {
      dispatch(tokenAwaited(false));
      signIn.retry();
      throw error;
    }
    dispatch(accountDeleted());
    await endSignIn(backend);
  });

  function noteProof({ code }: ProviderProof) {
    setAppleCode(code);
    signIn.retry();
  }

  return {
    methods,
    isChecking: signIn.status === 'loading',
    isProved: signIn.data?.isRecent ?? false,
    noteProof,
    deletion,
  };
}
