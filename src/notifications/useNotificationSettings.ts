import { xor } from 'es-toolkit';
import {
  hearEverything,
  type NotificationSettings,
  type Topic,
} from '../../domain';
import {
  notificationSettingsFeed,
  saveNotificationSettings,
} from '../api/notifications';
import { toast } from '../components';
import { useServices } from '../context/ServicesContext';
import { useFeed, useRequest, useUserId } from '../store';

export function useNotificationSettings() {
  const userId = useUserId();
  const { surfaces } = useServices();
  const stored = useFeed(notificationSettingsFeed(userId));
  const saving = useRequest(saveNotificationSettings);
  const { topicsOff, mutedGroupIds } = stored.data ?? hearEverything;

  /** Says whether it was saved. */
  async function change(changes: Partial<NotificationSettings>) {
    const { problem } = await saving.run(userId, {
      topicsOff,
      mutedGroupIds,
      ...changes,
    });
    if (problem) {
      toast(problem.message, { tone: 'error' });
    } else {
      // The Lock Screen follows the same switches.
      surfaces.refresh().catch(console.warn);
    }
    return !problem;
  }

  return {
    source: {
      ...stored,
      data: stored.data === null ? hearEverything : stored.data,
    },
    isOn: (topic: Topic) => !topicsOff.includes(topic),
    isMuted: (groupId: string) => mutedGroupIds.includes(groupId),
    toggleTopic: (topic: Topic) =>
      change({ topicsOff: xor(topicsOff, [topic]) }),
    toggleMute: (groupId: string) =>
      change({ mutedGroupIds: xor(mutedGroupIds, [groupId]) }),
  };
}
