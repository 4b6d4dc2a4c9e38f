import { ListRow } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function DeleteAccountRow() {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="trash-outline"
      title="Delete account"
      destructive
      chevron
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
