import type { Group } from '../../domain';

export function PollCard(_props: { group: Group; pollId: string }) {
  return null;
}
