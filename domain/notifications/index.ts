export * from './aboutMessage';
export * from './aboutVisit';
export * from './aboutVotes';
export * from './announcement';
export * from './records';
export * from './requests';
