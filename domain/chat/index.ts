export * from './messageBody';
export * from './records';
export * from './requests';
export * from './unread';
