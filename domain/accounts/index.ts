export * from './records';
export * from './requests';
export * from './signInLink';
export * from './suggestedName';
