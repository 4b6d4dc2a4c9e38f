export const chatRequests = {};

export interface ChatReplies {}

export const chatRefusals = {};
