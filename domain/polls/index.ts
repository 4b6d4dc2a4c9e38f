export * from './followUp';
export * from './records';
export * from './requests';
export * from './results';
