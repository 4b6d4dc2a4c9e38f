export const planRequests = {};

export interface PlanReplies {}

export const planRefusals = {};
