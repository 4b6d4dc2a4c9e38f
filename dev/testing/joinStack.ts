import { stackAddress } from '../addresses';
import { readDesk } from '../desk';
import { googleAt } from '../functions/googleAt';
import { stackServices } from '../functions/stackServices';
import { openServer } from './openServer';

/** The factories of a test server, on the running stack's database, where triggers and the sweep run by themselves. */
export async function joinStack() {
  const { center, googleStandIn } = await readDesk();
  return {
    ...openServer(stackAddress, stackServices(googleAt(googleStandIn))),
    center,
    origin: stackAddress.linkOrigin,
    mailTo: async (email: string) =>
      (await readDesk()).mail.filter(({ to }) => to === email),
  };
}
