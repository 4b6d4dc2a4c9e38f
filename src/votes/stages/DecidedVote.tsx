import type { Group, Vote, VoteResult } from '../../../domain';
import { useMoment } from '../../moments/useMoment';
import { Stage } from '../components/Stage';
import { DrawReveal } from '../draw/DrawReveal';
import { useMissedBallot } from '../winner/useMissedBallot';
import { WinnerView } from '../winner/WinnerView';

interface Props {
  vote: Vote;
  result: VoteResult;
  winnerId: string;
  group: Group;
  /** Whether it closed while this screen was open. */
  sawItClose: boolean;
}

/** The draw, if there was one that I have yet to see, and then the winner. */
export function DecidedVote(decided: Props) {
  const { vote, group, sawItClose } = decided;
  const draw =
    vote.draw && vote.draw.candidates.length > 1 ? vote.draw : undefined;
  const reveal = useMoment(`draw/${vote.id}`, draw?.drawnAt ?? 0);
  const tooLate = useMissedBallot(vote, sawItClose);
  return (
    <Stage name={reveal.isNew ? 'draw' : 'winner'}>
      {draw && reveal.isNew ? (
        <DrawReveal
          vote={vote}
          draw={draw}
          group={group}
          onDone={reveal.markSeen}
        />
      ) : (
        <WinnerView key={decided.winnerId} {...decided} tooLate={tooLate} />
      )}
    </Stage>
  );
}
