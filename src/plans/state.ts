export const planState = {};
