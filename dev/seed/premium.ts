import { grantPremium } from '../testing/premium';
import type { Cast } from './cast';

/** Jonas pays. Maya stays free in all her groups, so her phone shows the paywall. */
export async function seedPremium({ server, people }: Cast) {
  await grantPremium(server, people.jonas);
}
