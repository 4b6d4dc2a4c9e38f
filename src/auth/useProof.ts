import { Refusal } from '../../domain';
import { useServices } from '../context/ServicesContext';
import type { Backend } from '../services';
import type { Provider, ProviderProof } from '../services/identity';
import { useRequest } from '../store';

/** Shows a provider's sheet and hands its proof to `spend`. The reply is that proof, or nothing if the person backs out. */
export function useProof(
  spend: (
    backend: Backend,
    provider: Provider,
    proof: ProviderProof,
  ) => Promise<unknown>,
) {
  const { identity } = useServices();

  return useRequest(async (backend, provider: Provider) => {
    const proof = await identity.prove(provider).catch(() => {
      throw new Refusal('providerRefused');
    });
    if (proof) {
      await spend(backend, provider, proof);
    }
    return proof;
  });
}
