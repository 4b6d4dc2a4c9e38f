import { deleteDraft, saveDraft } from '../../api/drafts';
import type { AppThunk } from '../../store/createStore';
import { draftCopied } from './drafts';

/** Brings the server's drafts up to date, for widgets to go on with. What fails is tried again next time. */
export const copyDraftsToServer =
  (): AppThunk<Promise<unknown>> =>
  (dispatch, getState, { backend }) => {
    const { drafts, session } = getState();
    const { userId } = session;
    return Promise.allSettled(
      Object.entries(drafts.byVote).map(async ([voteId, kept]) => {
        if (!userId || !kept) {
          return;
        }
        const { draft, deadline, isSetAside } = kept;
        const copiedAt = isSetAside ? undefined : draft.updatedAt;
        if (copiedAt !== kept.copiedAt) {
          await (isSetAside
            ? deleteDraft(backend, userId, voteId)
            : saveDraft(backend, userId, voteId, {
                ...draft,
                purgeAt: deadline,
              }));
          dispatch(draftCopied({ voteId, copiedAt }));
        }
      }),
    );
  };
