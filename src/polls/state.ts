export const pollState = {};
