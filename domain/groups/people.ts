import type { Group } from './records';

export interface Person {
  id: string;
  name: string;
  photoUrl: string | null;
  /** The group's members, from whom this face must stand apart. */
  among?: readonly string[];
}

/** Records hold ids, never names: this is the one place where an id becomes somebody. */
export function personIn(
  group: Pick<Group, 'members'> & Partial<Pick<Group, 'memberIds'>>,
  id: string,
): Person {
  const member = group.members[id];
  return {
    id,
    name: member?.displayName ?? 'Former member',
    photoUrl: member?.photoUrl ?? null,
    among: group.memberIds,
  };
}

/** The owner first, then everyone else in the order they joined. */
export const peopleIn = (
  group: Pick<Group, 'members' | 'memberIds' | 'ownerId'>,
) =>
  [...new Set([group.ownerId, ...group.memberIds])].map(id =>
    personIn(group, id),
  );
