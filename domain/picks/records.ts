export const pickCollections = {};
