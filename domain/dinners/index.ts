export * from './attendance';
export * from './records';
