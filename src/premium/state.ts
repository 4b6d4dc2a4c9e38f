export const premiumState = {};
