export const reviewState = {};
