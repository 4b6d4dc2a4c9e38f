export const chatRefusals = { messageRefused: 'This didn’t send.' };
