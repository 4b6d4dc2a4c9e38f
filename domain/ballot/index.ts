export { trustedRating } from './appeal';
export * from './candidates';
export * from './card';
export * from './cautions';
export * from './failedFilters';
export * from './filters';
export * from './loosen';
export * from './needs';
export * from './pickBallot';
