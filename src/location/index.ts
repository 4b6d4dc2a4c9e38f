export * from './distance';
export * from './SearchCenterButton';
export * from './SearchCenterSheet';
export * from './useSearchCenter';
export * from './obstacleWords';
