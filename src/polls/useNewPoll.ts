import type { Group } from '../../domain';

export const useNewPoll = (_group: Group) => () => {};
