import { problemFor } from '../../api/problems';
import type { Services } from '../../services';
import type { Product } from '../../services/billing';
import { useIsOnline, type Source } from '../../store';
import { serverApi } from '../../store/server/serverApi';
import { statusOf } from '../../store/source';

const storeFailed = problemFor('storeFailed');

const { useProductsQuery } = serverApi.injectEndpoints({
  endpoints: build => ({
    products: build.query<Product[], void>({
      queryFn: (_nothing, { extra }) =>
        (extra as Services).billing.getProducts().then(
          data => ({ data }),
          () => ({ error: storeFailed }),
        ),
    }),
  }),
});

/** What the store sells, at its own prices. Nothing is offered offline, where a purchase could not be confirmed. */
export function useProducts(): Source<Product[]> {
  const isOnline = useIsOnline();
  const { currentData, isError, refetch } = useProductsQuery(undefined, {
    skip: !isOnline,
    refetchOnMountOrArgChange: true,
  });
  const problem = isError ? storeFailed : undefined;

  return {
    data: currentData,
    status: statusOf(currentData, problem, isOnline),
    problem,
    retry: () => isOnline && refetch(),
  };
}
