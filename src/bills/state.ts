export const billState = {};
