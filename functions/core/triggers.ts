import type { ParamsOf } from 'firebase-functions';
import type { Server } from './server';

interface Change<Item, Params> {
  params: Params;
  before: Item | undefined;
  after: Item | undefined;
}

/** Firestore may deliver a change twice or out of order, so `run` reads again whatever it relies on. */
export interface Trigger<Item = unknown, Params = Record<string, string>> {
  name: string;
  document: string;
  run(server: Server, change: Change<Item, Params>): Promise<unknown>;
}

/** `whenWritten<Ballot>()('name', 'groups/{groupId}/…', run)`: the path types the parameters. */
export const whenWritten =
  <Item>() =>
  <Path extends string>(
    name: string,
    document: Path,
    run: Trigger<Item, ParamsOf<Path>>['run'],
  ) => ({ name, document, run });
