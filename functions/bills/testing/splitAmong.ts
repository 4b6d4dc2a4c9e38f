import { freshId, type TestPerson } from '../../../dev/testing';
import type { Group, RequestOf } from '../../../domain';

/** 100.00 with a 10% tip, shared equally by the whole group unless `changes` say otherwise. */
export async function splitAmong(
  group: Group,
  payee: TestPerson,
  changes: object = {},
  splitId = freshId(),
) {
  const key = { groupId: group.id, splitId };
  const terms: RequestOf<'createSplit'>['terms'] = {
    mode: 'equal',
    total: 10_000,
    tipPct: 10,
    currency: 'USD',
    userIds: group.memberIds,
    ...changes,
  };
  await payee.call('createSplit', { ...key, terms });
  return key;
}
