export const notificationState = {};
