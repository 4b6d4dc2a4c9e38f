import { ListRow } from '../components';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function BlockedPeopleRow() {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="ban-outline"
      title="Blocked people"
      chevron
      onPress={() => navigation.navigate('BlockedPeople')}
    />
  );
}
