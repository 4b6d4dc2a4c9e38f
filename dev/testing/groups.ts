import assert from 'node:assert';
import type { Group } from '../../domain';
import type { Server } from '../../functions/core/server';
import { freshId, type TestPerson } from './people';

/** The first person creates the group, and the others join with its code. */
export async function createGroupOf(
  { db }: Server,
  [owner, ...guests]: TestPerson[],
  {
    id = freshId(),
    name = 'Thursday Crew',
    type = 'custom',
  }: Partial<Pick<Group, 'id' | 'name' | 'type'>> = {},
) {
  async function read() {
    const group = (await db.groups().doc(id).get()).data();
    assert(group, 'The group was not created');
    return group;
  }

  assert(owner, 'A group needs an owner');
  await owner.call('createGroup', { groupId: id, name, type });
  const { inviteCode } = await read();
  for (const guest of guests) {
    await guest.call('joinGroup', { code: inviteCode });
  }
  return read();
}
