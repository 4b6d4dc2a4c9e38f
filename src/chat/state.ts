export const chatState = {};
