export const glanceState = {};
