export const notificationRequests = {};

export interface NotificationReplies {}

export const notificationRefusals = {};
