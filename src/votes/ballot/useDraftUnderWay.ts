import { useAppSelector } from '../../store';
import type { MyBallot } from '../useMyBallot';

/** My draft, unless I gave it up or a ballot cast on any device has overtaken it. */
export const useDraftUnderWay = (voteId: string, { latest }: MyBallot) =>
  useAppSelector(({ drafts }) => {
    const kept = drafts.byVote[voteId];
    return kept &&
      !kept.isSetAside &&
      kept.draft.updatedAt > (latest?.castAt ?? 0)
      ? kept.draft
      : undefined;
  });
