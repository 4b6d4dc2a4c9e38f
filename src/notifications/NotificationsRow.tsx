import { ListRow } from '../components';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAppSelector } from '../store';

export function NotificationsRow() {
  const navigation = useAppNavigation();
  const status = useAppSelector(state =>
    state.pushPermission === 'granted' ? 'On' : 'Off',
  );
  return (
    <ListRow
      icon="notifications-outline"
      title="Notifications"
      label={`Notifications, ${status}`}
      trailing={status}
      chevron
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
