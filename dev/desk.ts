import type { Point } from '../domain';
import type { Mail } from '../functions/accounts/services';
import { origins } from './addresses';

/** The desk is where the dev page and the journeys ask about a running stack, and change it. */
export interface DeskSettings {
  clockOffset: number;
  isGoogleFailing: boolean;
}

export interface DeskState extends DeskSettings {
  startedAt: number;
  mail: Mail[];
  restaurants: 'sample' | 'city' | 'google';
  /** Where the restaurants are, and so where the phones are. */
  center: Point;
  googleStandIn: { origin: string; apiKey: string };
}

export const readDesk = async (): Promise<DeskState> =>
  (await fetch(origins.desk)).json();

export async function changeDesk(
  changes: Partial<DeskSettings>,
): Promise<DeskState> {
  const response = await fetch(origins.desk, {
    method: 'PATCH',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(changes),
  });
  return response.json();
}
