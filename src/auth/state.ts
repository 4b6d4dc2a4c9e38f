export const authState = {};
