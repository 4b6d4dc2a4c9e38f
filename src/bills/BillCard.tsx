import type { Group } from '../../domain';

export function BillCard(_props: { group: Group; splitId: string }) {
  return null;
}
