export * from './messageBody';
export * from './records';
export * from './refusals';
export * from './unread';
