import type { ActionName, CheckedRequest, ReplyOf, User } from '../../domain';
import type { Page } from './pages';
import type { RateLimit } from './rateLimit';
import type { Server } from './server';
import type { Trigger } from './triggers';

interface Visitor {
  ip: string;
}

interface Identified extends Visitor {
  uid: string;
  signedInAt: number;
  /** When they last showed who they are. A sign-in that the server renews keeps the time of the one before. */
  provedAt: number;
}

export interface Caller extends Identified {
  user: User;
}

interface Callers {
  /** The default: signed in to an account that exists, since its sign-out cut-off. */
  account: Caller;
  /** The same, but the account may not have been opened yet. */
  newcomer: Identified & { user: User | undefined };
  anyone: Visitor;
}

type Audience = keyof Callers;

export interface Action<
  Name extends ActionName,
  For extends Audience = 'account',
> {
  audience?: For;
  /** Counted per person, or per network address when the audience is anyone. */
  limit?: RateLimit;
  run(
    server: Server,
    input: CheckedRequest<Name>,
    caller: Callers[For],
  ): Promise<ReplyOf<Name>>;
}

export type NamedAction = Action<ActionName, Audience> & { name: ActionName };

export const defineAction = <
  Name extends ActionName,
  For extends Audience = 'account',
>(
  name: Name,
  action: Action<Name, For>,
) => ({ name, ...action }) as NamedAction;

/** Finds what has come due and does it. Runs may overlap or repeat. */
export type Chore = (server: Server) => Promise<unknown>;

export interface Feature {
  actions?: NamedAction[];
  triggers?: Trigger[];
  chores?: Chore[];
  pages?: Page[];
}
