export const planCollections = {};
