export const voteState = {};
