import type { Vote } from '../../domain';

export function AddToPlanButton(_props: { vote: Vote; placeId: string }) {
  return null;
}
