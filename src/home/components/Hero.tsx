import { useNow } from '../../store';
import { OpenVoteCard } from '../../votes/overview';
import { nextTable } from '../nextTable';
import type { HomeGroup } from '../useHome';
import { HungryCard } from './HungryCard';
import { TableCard } from './TableCard';

/** The one thing to do next: vote, go and eat, or start a vote. */
export function Hero({ groups }: { groups: HomeGroup[] }) {
  const now = useNow();
  const [first] = groups;
  if (first?.vote) {
    return <OpenVoteCard group={first.group} vote={first.vote} />;
  }
  const mine = groups.map(({ group }) => group);
  const table = nextTable(mine, now);
  return table ? (
    <TableCard table={table} now={now} />
  ) : (
    <HungryCard groups={mine} />
  );
}
