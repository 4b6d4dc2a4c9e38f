export * from './card';
export * from './filters';
export * from './needs';
