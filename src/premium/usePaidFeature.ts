import { useContext } from 'react';
import { mayUse, type Group, type PaidFeature } from '../../domain';
import { PaywallContext } from './PaywallContext';
import { useAccess } from './useAccess';

export function usePaidFeature(
  feature: PaidFeature,
  group?: Pick<Group, 'id'>,
) {
  const openPaywall = useContext(PaywallContext);
  const isUnlocked = mayUse(feature, useAccess(group?.id));

  return {
    isUnlocked,
    /** Acts at once, or opens the paywall and acts after a purchase. */
    unlockThen: (carryOn?: () => unknown) =>
      isUnlocked
        ? carryOn?.()
        : openPaywall({ feature, groupId: group?.id, carryOn }),
  };
}
