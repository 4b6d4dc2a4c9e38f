import { DAY, HOUR, type Group } from '../../domain';

export const sizeWords = ({ memberIds }: Pick<Group, 'memberIds'>) =>
  memberIds.length === 1 ? 'Just you so far' : `${memberIds.length} members`;

export function inviteLifeWords(timeLeft: number) {
  const days = Math.round(timeLeft / DAY);
  const hours = Math.floor(timeLeft / HOUR);
  if (timeLeft >= 2 * DAY) {
    return `Works for ${days} more days`;
  }
  return hours >= 2 ? `Works for ${hours} more hours` : 'Runs out soon';
}
