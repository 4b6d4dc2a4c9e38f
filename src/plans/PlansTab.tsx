import type { Group } from '../../domain';

export function PlansTab(_props: { group: Group }) {
  return null;
}
