export const visitRequests = {};

export interface VisitReplies {}

export const visitRefusals = {};
