import { maxBy, partition } from 'es-toolkit';
import { useContext } from 'react';
import { isInForce, longestInForce } from '../../domain';
import { myEntitlementsFeed } from '../api/premium';
import { ListRow, Stack } from '../components';
import { useFeed, useUserId } from '../store';
import { PaywallContext } from './PaywallContext';
import { entitlementWords, tierNames } from './premiumWords';
import { useAccess } from './useAccess';

/** My own Premium, then each group that I pay for. */
export function SubscriptionRow() {
  const openPaywall = useContext(PaywallContext);
  const { myGroups, now } = useAccess();
  const [personal, forGroups] = partition(
    useFeed(myEntitlementsFeed(useUserId())).data ?? [],
    ({ groupId }) => !groupId,
  );
  const mine =
    longestInForce(personal, now) ?? maxBy(personal, held => held.statedAt);

  return (
    <Stack>
      <ListRow
        icon="sparkles-outline"
        title={tierNames.premium}
        subtitle={
          mine ? entitlementWords(mine, now) : 'Polls, bill splits and AI picks'
        }
        chevron
        onPress={() => openPaywall({})}
      />
      {forGroups
        .filter(held => isInForce(held, now))
        .map(held => {
          const group = myGroups.find(({ id }) => id === held.groupId);
          return (
            <ListRow
              key={held.id}
              icon="people-outline"
              overline={group?.name ?? 'A group you’re no longer in'}
              title={tierNames.group}
              subtitle={entitlementWords(held, now)}
              chevron
              onPress={() => openPaywall({ tier: 'group', groupId: group?.id })}
            />
          );
        })}
    </Stack>
  );
}
