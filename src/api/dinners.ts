import { collections } from '../../domain';
import { recordFeed } from './feeds';

export const dinnerFeed = ({
  groupId,
  dinnerId,
}: {
  groupId: string;
  dinnerId: string;
}) => recordFeed(collections.dinners(groupId), dinnerId, { keep: true });
