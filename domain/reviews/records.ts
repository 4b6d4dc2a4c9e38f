export const reviewCollections = {};
