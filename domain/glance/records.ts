export const glanceCollections = {};
