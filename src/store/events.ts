import { createAction } from '@reduxjs/toolkit';

/** This person is no longer in the group: every part of the state drops what it holds of it. */
export const groupForgotten = createAction<{ groupId: string }>(
  'group/forgotten',
);
