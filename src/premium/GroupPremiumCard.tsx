import type { Group } from '../../domain';

export function GroupPremiumCard(_props: { group: Group }) {
  return null;
}
