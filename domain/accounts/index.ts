export * from './dataFacts';
export * from './legalPages';
export * from './records';
export * from './requests';
export * from './signInLink';
export * from './suggestedName';
