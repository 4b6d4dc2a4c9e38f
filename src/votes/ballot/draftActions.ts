import {
  blankDraft,
  mergeDrafts,
  type Choice,
  type Draft,
  type Vote,
} from '../../../domain';
import type { AppThunk, RootState } from '../../store/createStore';
import { serverNow } from '../../store/device';
import { parcelQueued } from '../../store/outbox/outboxSlice';
import { ballotParcelId } from './castBallots';
import { draftKept, type KeptDraft } from './drafts';

type OpenVote = Pick<Vote, 'id' | 'groupId' | 'deadline'>;

interface Cast {
  choice: Choice;
  castAt: number;
}

const draftOf = ({ drafts }: RootState, vote: OpenVote) =>
  drafts.byVote[vote.id]?.draft ?? blankDraft(vote.groupId);

const keep = (
  { id, deadline }: OpenVote,
  draft: Draft,
  more?: Partial<KeptDraft>,
) => draftKept({ voteId: id, deadline, draft, isSetAside: false, ...more });

/** Now, or later if need be: a wrong clock may have stamped the draft or an earlier ballot. */
const nextMoment = (state: RootState, vote: OpenVote, earlier?: Cast) =>
  Math.max(
    serverNow(state),
    draftOf(state, vote).updatedAt + 1,
    (earlier?.castAt ?? 0) + 1,
  );

export const reviseDraft =
  (vote: OpenVote, revise: (draft: Draft, now: number) => Draft): AppThunk =>
  (dispatch, getState) => {
    dispatch(
      keep(vote, revise(draftOf(getState(), vote), serverNow(getState()))),
    );
  };

/** Starts a draft that follows an earlier ballot, empty unless given answers to begin with. */
export const beginDraft =
  (vote: OpenVote, earlier: Cast | undefined, answers?: Choice): AppThunk =>
  (dispatch, getState) => {
    dispatch(
      keep(vote, {
        groupId: vote.groupId,
        swipes: answers && 'swipes' in answers ? answers.swipes : {},
        ranking: answers && 'ranking' in answers ? answers.ranking : [],
        updatedAt: nextMoment(getState(), vote, earlier),
      }),
    );
  };

export const setDraftAside =
  (vote: OpenVote): AppThunk =>
  (dispatch, getState) => {
    const updatedAt = nextMoment(getState(), vote);
    dispatch(
      keep(
        vote,
        { ...blankDraft(vote.groupId), updatedAt },
        { isSetAside: true },
      ),
    );
  };

export const takeInDraft =
  (vote: OpenVote, copy: Draft): AppThunk =>
  (dispatch, getState) => {
    const own = draftOf(getState(), vote);
    const merged = mergeDrafts(own, copy);
    if (merged !== own) {
      dispatch(keep(vote, merged, { copiedAt: copy.updatedAt }));
    }
  };

export const castBallot =
  (vote: OpenVote, choice: Choice, earlier?: Cast): AppThunk =>
  (dispatch, getState) => {
    const { id: voteId, groupId } = vote;
    const castAt = nextMoment(getState(), vote, earlier);
    dispatch(
      parcelQueued({
        id: ballotParcelId(voteId),
        parcel: { kind: 'ballot', groupId, voteId, choice, castAt },
      }),
    );
    dispatch(setDraftAside(vote));
  };
