export const pickRequests = {};

export interface PickReplies {}

export const pickRefusals = {};
