import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import {
  hasGroupPremium,
  productTerms,
  type BillingPeriod,
} from '../../../domain';
import type { Wish } from '../PaywallContext';
import { useAccess } from '../useAccess';
import { obstacleTo, shortfallOf } from './offer';
import { useProducts } from './useProducts';

/** The paywall's three choices (tier, group, period) and the product that they come to. */
export function useOffer(wish: Wish) {
  const access = useAccess(wish.groupId);
  const products = useProducts();
  const [tier, setTier] = useState(wish.tier ?? 'premium');
  const [period, setPeriod] = useState<BillingPeriod>('year');
  const [groupId, setGroupId] = useState(wish.groupId);

  const groups = sortBy(access.myGroups, [
    ({ id }) => Number(id !== wish.groupId),
    mine => Number(hasGroupPremium(mine, access.now)),
  ]);
  const group = groups.find(({ id }) => id === groupId) ?? groups[0];
  const choice = { tier, group };
  const obstacle = obstacleTo(choice, access);
  const onSale = (products.data ?? [])
    .map(product => ({ ...product, ...productTerms[product.id] }))
    .filter(product => product.tier === tier);
  const chosen = onSale.find(product => product.period === period) ?? onSale[0];

  return {
    ...choice,
    groups,
    products: { ...products, data: products.data && onSale },
    product: obstacle ? undefined : chosen,
    obstacle,
    shortfall: shortfallOf(choice, wish.feature, access),
    setTier,
    setPeriod,
    setGroupId,
  };
}

export type Offer = ReturnType<typeof useOffer>;
export type OfferedProduct = NonNullable<Offer['product']>;
