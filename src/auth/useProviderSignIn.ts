import { Refusal } from '../../domain';
import { signInWithProof } from '../api/signIn';
import { useServices } from '../context/ServicesContext';
import type { Provider } from '../services/identity';
import { useAppDispatch, useRequest } from '../store';
import { providerAnswered } from './state';

export function useProviderSignIn() {
  const dispatch = useAppDispatch();
  const { identity } = useServices();

  return useRequest(async (backend, provider: Provider) => {
    const proof = await identity.prove(provider).catch(() => {
      throw new Refusal('providerRefused');
    });
    if (proof) {
      dispatch(providerAnswered(proof.displayName));
      await signInWithProof(backend, provider, proof);
    }
  });
}
