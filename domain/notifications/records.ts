export const notificationCollections = {};
