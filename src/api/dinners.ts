import { collections } from '../../domain';
import { listFeed, recordFeed } from './feeds';

export const dinnerFeed = ({
  groupId,
  dinnerId,
}: {
  groupId: string;
  dinnerId: string;
}) => recordFeed(collections.dinners(groupId), dinnerId, { keep: true });

export const dinnersFromFeed = (groupId: string, from: number) =>
  listFeed(collections.dinners(groupId), {
    where: [['mealAt', '>=', from]],
    keep: true,
  });
