import type { Group } from '../../domain';
import { toast, type MenuAction } from '../components';
import { useNotificationSettings } from './useNotificationSettings';

/** Mute or Unmute for a group's menu, once the settings say which. */
export function useMuteActions({ id, name }: Group): MenuAction[] {
  const { source, isMuted, toggleMute } = useNotificationSettings();
  const wasMuted = isMuted(id);

  async function onPress() {
    if (await toggleMute(id)) {
      toast(wasMuted ? `You’ll hear from ${name} again` : `${name} is muted`);
    }
  }

  const action: MenuAction = wasMuted
    ? { label: 'Unmute notifications', icon: 'notifications-outline', onPress }
    : {
        label: 'Mute notifications',
        icon: 'notifications-off-outline',
        onPress,
      };
  return source.data ? [action] : [];
}
