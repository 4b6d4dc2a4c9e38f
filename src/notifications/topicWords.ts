import type { Topic } from '../../domain';
import type { IconName } from '../components';

export const topicWords: Record<
  Topic,
  { label: string; hint?: string; icon: IconName }
> = {
  votes: {
    label: 'New votes',
    hint: 'On the Lock Screen too',
    icon: 'restaurant-outline',
  },
  reminders: {
    label: 'Reminders to vote',
    hint: 'Nudges, and 10 minutes left',
    icon: 'alarm-outline',
  },
  winners: { label: 'Winners', icon: 'trophy-outline' },
  onMyWay: { label: 'Friends on the way', icon: 'walk-outline' },
  afterDinner: {
    label: 'After dinner',
    hint: 'One quick question',
    icon: 'moon-outline',
  },
  chat: { label: 'Chat', icon: 'chatbubble-outline' },
  plans: { label: 'Plans and polls', icon: 'calendar-outline' },
  bills: {
    label: 'Bills',
    hint: 'When you have a share to pay',
    icon: 'receipt-outline',
  },
};
