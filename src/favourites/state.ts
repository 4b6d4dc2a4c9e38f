export const favouriteState = {};
