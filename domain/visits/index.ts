export * from './answers';
export * from './costLimit';
export * from './following';
export * from './records';
export * from './requests';
export * from './totals';
