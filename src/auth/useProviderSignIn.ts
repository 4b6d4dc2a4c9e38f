import { signInWithProof } from '../api/signIn';
import { useAppDispatch } from '../store';
import { providerAnswered } from './state';
import { useProof } from './useProof';

export function useProviderSignIn() {
  const dispatch = useAppDispatch();

  return useProof((backend, provider, proof) => {
    dispatch(providerAnswered(proof.displayName));
    return signInWithProof(backend, provider, proof);
  });
}
