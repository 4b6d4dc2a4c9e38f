import type { Group } from '../../domain';

export const useNewSplit = (_group: Group) => (_dinnerId?: string) => {};
