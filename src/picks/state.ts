export const pickState = {};
