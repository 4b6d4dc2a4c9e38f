import { orderBy } from 'es-toolkit';
import type { ComponentType, ReactNode } from 'react';
import type { Group } from '../../../domain';
import {
  Chip,
  ChipGroup,
  EmptyState,
  Loaded,
  Screen,
  Stack,
} from '../../components';
import { groupDish } from '../../groups/groupDish';
import { useMyGroups } from '../../groups/useMyGroups';
import { QuickActions } from '../../home/components/QuickActions';

export type GroupTabProps = { group: Group; groupPicker: ReactNode };

type Props = {
  /** Until one is chosen, it is the largest. */
  groupId: string | undefined;
  onChoose(groupId: string): void;
  Tab: ComponentType<GroupTabProps>;
};

export function ForOneGroup({ groupId, onChoose, Tab }: Props) {
  const mine = useMyGroups();
  const groups = orderBy(
    mine.data ?? [],
    [({ memberIds }) => memberIds.length],
    ['desc'],
  );
  const chosen = groups.find(({ id }) => id === groupId) ?? groups[0];

  const picker = (
    <ChipGroup scroll>
      {groups.map(group => (
        <Chip
          key={group.id}
          role="radio"
          label={group.name}
          dish={groupDish(group)}
          selected={group === chosen}
          onPress={() => onChoose(group.id)}
        />
      ))}
    </ChipGroup>
  );

  return (
    <Loaded
      source={{ ...mine, data: chosen }}
      empty={
        <Screen>
          <Stack>
            <EmptyState
              dish="wave"
              title="Better with company"
              hint="Start or join a group, and we’ll work out what you all like."
            />
            <QuickActions isLeading={false} />
          </Stack>
        </Screen>
      }
    >
      {group => <Tab group={group} groupPicker={picker} />}
    </Loaded>
  );
}
