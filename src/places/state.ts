export const placeState = {};
