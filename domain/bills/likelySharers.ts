import type { Dinner } from '../dinners/records';

/** Who starts out ticked: the creator and those who went, or everyone when nobody else is known to have. */
export function likelySharers(
  memberIds: string[],
  creatorId: string,
  dinner?: Pick<Dinner, 'diners' | 'onTheWay'> | null,
) {
  const went = Object.keys({ ...dinner?.diners, ...dinner?.onTheWay });
  const sharers = memberIds.filter(id => id === creatorId || went.includes(id));
  return sharers.length > 1 ? sharers : memberIds;
}
