/** The id of the vote or plan that a poll leads to, so that a second tap finds what the first made. */
export const followUpIdOf = (pollId: string) => `poll-${pollId}`;
