export const billRequests = {};

export interface BillReplies {}

export const billRefusals = {};
