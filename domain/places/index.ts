export * from './cuisines';
export * from './geography';
export * from './kindOf';
export * from './openingHours';
export * from './placeTypes';
export * from './priceSigns';
export * from './records';
export * from './requests';
