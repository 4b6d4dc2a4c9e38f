export const favouriteRequests = {};

export interface FavouriteReplies {}

export const favouriteRefusals = {};
