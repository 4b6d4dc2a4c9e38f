import { OpenVoteCard } from '../../votes/overview';
import type { HomeGroup } from '../useHome';
import { PromptCard } from './PromptCard';
import { StartVoteButton } from './StartVoteButton';

/** The one thing to do next: vote, start a vote, or gather a group. */
export function Hero({ groups }: { groups: HomeGroup[] }) {
  const [first] = groups;
  if (first?.vote) {
    return <OpenVoteCard group={first.group} vote={first.vote} />;
  }
  return first ? (
    <PromptCard title="Getting hungry?" hint="Decide in a minute.">
      <StartVoteButton groups={groups.map(({ group }) => group)} />
    </PromptCard>
  ) : (
    <PromptCard
      title="Who do you eat with?"
      hint="Start a group below, or join a friend’s."
    />
  );
}
