export const visitState = {};
