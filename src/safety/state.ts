export const safetyState = {};
