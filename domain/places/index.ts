export * from './cuisines';
export * from './records';
export * from './requests';
