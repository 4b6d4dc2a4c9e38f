export const visitCollections = {};

export interface Diner {}
