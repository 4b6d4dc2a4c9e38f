export const pollCollections = {};
