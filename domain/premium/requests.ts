export const premiumRequests = {};

export interface PremiumReplies {}

export const premiumRefusals = {};
