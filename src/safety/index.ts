export { useBlockedIds, useBlocks } from './useBlocks';
export { useSafetyMenu } from './useSafetyMenu';
