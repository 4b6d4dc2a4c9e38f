export const useNextPlanAt = (_groupId: string): number | undefined =>
  undefined;
