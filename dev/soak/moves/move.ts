import type { Group } from '../../../domain';
import type { AnswerParcel } from '../../../src/api/answers';
import type { Feed } from '../../../src/api/feeds';
import { myGroupsFeed } from '../../../src/api/groups';
import { parcelQueued } from '../../../src/store/outbox/outboxSlice';
import type { Write } from '../ledger';
import type { Turn } from '../world';

/** Gives all that a person could do of one kind, going by what their phone shows. */
export type Move = (turn: Turn) => (() => unknown)[];

type Play<Item> = (turn: Turn, item: Item) => unknown;

/** A move that can be made on each of the things that `find` gives. */
export const onEach =
  <Item>(find: (turn: Turn) => Item[] | undefined, play: Play<Item>): Move =>
  turn =>
    (find(turn) ?? []).map(item => () => play(turn, item));

export const atAnyTime =
  (play: (turn: Turn) => unknown): Move =>
  turn => [() => play(turn)];

/** A move that opens one of these lists, and is made on something in it. */
export const fromList = <Item>(
  lists: (turn: Turn) => Feed<Item[]>[],
  play: Play<Item>,
  isFit: (turn: Turn, item: Item) => boolean = () => true,
) =>
  onEach(lists, async (turn, list) => {
    const listed = (await turn.phone.opens(list)) ?? [];
    const fit = listed.filter(item => isFit(turn, item));
    return fit.length > 0 && play(turn, turn.dice.pick(fit));
  });

export const myGroups = ({ phone }: Turn): Group[] =>
  phone.sees(myGroupsFeed(phone.uid)) ?? [];

export const inMyGroups =
  <Item>(listOf: (groupId: string) => Feed<Item[]>) =>
  (turn: Turn) =>
    myGroups(turn).map(({ id }) => listOf(id));

export const queueAnswer = (
  { phone }: Turn,
  parcel: AnswerParcel,
  write: Write,
) =>
  phone.post(
    dispatch => dispatch(parcelQueued({ id: write.path, parcel })),
    () => write,
  );
