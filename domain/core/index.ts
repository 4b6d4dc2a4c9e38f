export * from './collection';
export * from './schemas';
export * from './time';
export * from './plainJson';
export * from './words';
