export const safetyCollections = {};
