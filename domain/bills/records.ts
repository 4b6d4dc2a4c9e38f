export const billCollections = {};
