import type { Group } from '../../domain';

export function MemoryTab(_props: { group: Group }) {
  return null;
}
