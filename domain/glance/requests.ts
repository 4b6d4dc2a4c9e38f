export const glanceRequests = {};

export interface GlanceReplies {}

export const glanceRefusals = {};
