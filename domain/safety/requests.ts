export const safetyRequests = {};

export interface SafetyReplies {}

export const safetyRefusals = {};
