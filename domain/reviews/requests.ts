export const reviewRequests = {};

export interface ReviewReplies {}

export const reviewRefusals = {};
