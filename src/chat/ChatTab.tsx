import type { Group } from '../../domain';

export function ChatTab(_props: { group: Group }) {
  return null;
}
