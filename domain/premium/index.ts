export * from './access';
export * from './entitlements';
export * from './records';
export * from './requests';
