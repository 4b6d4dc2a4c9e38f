export const chatRequests = {};

export interface ChatReplies {}

export const chatRefusals = { messageRefused: 'This didn’t send.' };
