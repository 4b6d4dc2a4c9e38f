export const pollRequests = {};

export interface PollReplies {}

export const pollRefusals = {};
