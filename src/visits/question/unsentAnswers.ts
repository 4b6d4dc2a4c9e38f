import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AnswerForm } from '../../../domain';

/** What was filled in but not sent, by visit, so that closing the sheet loses nothing. */
export const unsentAnswersSlice = createSlice({
  name: 'unsentAnswers',
  initialState: {} as Record<string, AnswerForm | undefined>,
  reducers: {
    answersEdited(
      state,
      { payload }: PayloadAction<{ visitId: string; form: AnswerForm }>,
    ) {
      state[payload.visitId] = { ...payload.form };
    },
    answersSent(state, { payload: visitId }: PayloadAction<string>) {
      delete state[visitId];
    },
  },
});

export const { answersEdited, answersSent } = unsentAnswersSlice.actions;
