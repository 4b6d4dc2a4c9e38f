import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { omitBy } from 'es-toolkit';
import { z } from 'zod';
import { DAY } from '../../../domain';
import { groupForgotten } from '../../store/events';

const keptDraftSchema = z.object({
  draft: z.object({
    groupId: z.string(),
    swipes: z.record(z.string(), z.boolean()),
    ranking: z.array(z.string()),
    updatedAt: z.number(),
  }),
  deadline: z.number(),
  /** Submitted or given up. Its time is kept, so that an older copy on the server cannot bring it back. */
  isSetAside: z.boolean(),
  /** The `updatedAt` of the copy that the server is known to hold. */
  copiedAt: z.number().optional(),
});

export type KeptDraft = z.infer<typeof keptDraftSchema>;

export const draftsSchema = z.object({
  // For votes that ended unseen. The spare day allows for a phone whose clock is wrong.
  byVote: z
    .record(z.string(), keptDraftSchema)
    .transform(drafts =>
      omitBy(drafts, ({ deadline }) => deadline + DAY < Date.now()),
    ),
});

type OfVote<Fields> = PayloadAction<{ voteId: string } & Fields>;

/** The ballots that this person is part of the way through. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: { byVote: {} as Partial<Record<string, KeptDraft>> },
  reducers: {
    draftKept({ byVote }, { payload: { voteId, ...kept } }: OfVote<KeptDraft>) {
      byVote[voteId] = { ...byVote[voteId], ...kept };
    },
    draftCopied({ byVote }, { payload }: OfVote<Pick<KeptDraft, 'copiedAt'>>) {
      const kept = byVote[payload.voteId];
      if (kept) {
        kept.copiedAt = payload.copiedAt;
      }
    },
    draftDropped({ byVote }, { payload: voteId }: PayloadAction<string>) {
      delete byVote[voteId];
    },
  },
  extraReducers: builder =>
    builder.addCase(groupForgotten, (state, { payload: { groupId } }) => {
      state.byVote = omitBy(
        state.byVote,
        kept => kept?.draft.groupId === groupId,
      );
    }),
});

export const { draftKept, draftCopied, draftDropped } = draftsSlice.actions;
