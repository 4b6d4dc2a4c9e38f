import { useState } from 'react';
import { mayUse } from '../../../domain';
import { toast } from '../../components';
import type { Wish } from '../PaywallContext';
import { useAccess } from '../useAccess';
import { useCheckout } from './useCheckout';
import { useOffer, type OfferedProduct } from './useOffer';

export function usePaywall(wish: Wish) {
  const offer = useOffer(wish);
  const { buy, restore, finish, ...checkout } = useCheckout();
  const access = useAccess(wish.groupId);
  const [ending, setEnding] = useState<'dismissed' | 'bought'>();
  // Whatever unlocks the feature ends the paywall: a restore, a late approval, a friend's Group Premium.
  const isGranted =
    ending === 'bought' ||
    (wish.feature !== undefined && mayUse(wish.feature, access));

  async function subscribe({ id, tier }: OfferedProduct) {
    const group = tier === 'group' ? offer.group : undefined;
    // Keeps the picker on this group once it is covered.
    offer.setGroupId(offer.group?.id);
    if (await buy(id, group?.id)) {
      toast(group ? `${group.name} has Group Premium` : 'Welcome to Premium');
      setEnding(offer.shortfall ? 'dismissed' : 'bought');
    }
  }

  async function recover(attempt: () => Promise<boolean>) {
    // A paywall opened for a feature stays until that is unlocked: the restored subscription may not cover it.
    if ((await attempt()) && !wish.feature) {
      toast('You’re all set');
      setEnding('dismissed');
    }
  }

  return {
    ...checkout,
    offer,
    isOpen: !ending && !isGranted,
    subscribe,
    restore: () => recover(restore),
    finish: () => recover(finish),
    dismiss: () => setEnding('dismissed'),
    carryOn: () => isGranted && wish.carryOn?.(),
  };
}

export type PaywallState = ReturnType<typeof usePaywall>;
