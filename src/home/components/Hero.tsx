import { useNow } from '../../store';
import { OpenVoteCard } from '../../votes/overview';
import { nextTable } from '../nextTable';
import type { HomeGroup } from '../useHome';
import { PromptCard } from './PromptCard';
import { StartVoteButton } from './StartVoteButton';
import { TableCard } from './TableCard';

/** The one thing to do next: vote, go and eat, start a vote, or gather a group. */
export function Hero({ groups }: { groups: HomeGroup[] }) {
  const now = useNow();
  const [first] = groups;
  if (first?.vote) {
    return <OpenVoteCard group={first.group} vote={first.vote} />;
  }
  const mine = groups.map(({ group }) => group);
  const table = nextTable(mine, now);
  if (table) {
    return <TableCard table={table} now={now} />;
  }
  return first ? (
    <PromptCard title="Getting hungry?" hint="Decide in a minute.">
      <StartVoteButton groups={mine} />
    </PromptCard>
  ) : (
    <PromptCard
      title="Who do you eat with?"
      hint="Start a group below, or join a friend’s."
    />
  );
}
