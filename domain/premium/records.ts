export const premiumCollections = {};
