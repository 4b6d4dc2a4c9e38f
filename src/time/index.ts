export * from './Countdown';
export * from './useHasPassed';
export * from './words';
