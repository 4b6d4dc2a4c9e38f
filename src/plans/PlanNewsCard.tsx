import type { Group } from '../../domain';

export function PlanNewsCard(_props: { group: Group; eventId: string }) {
  return null;
}
