export * from './answers';
export * from './appLinks';
export * from './contract';
export * from './glanceAtVote';
export * from './records';
export * from './requests';
export * from './restingGlances';
