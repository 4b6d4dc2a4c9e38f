export const favouriteCollections = {};
