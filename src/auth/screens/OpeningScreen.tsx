import { refusals } from '../../../domain';
import { Button, EmptyState, Screen } from '../../components';
import { useAppDispatch, type Source } from '../../store';
import { Waiting } from '../components/Waiting';
import { signOut } from '../signInThunks';

export default function OpeningScreen({
  account,
}: {
  account: Source<unknown>;
}) {
  const dispatch = useAppDispatch();
  const isOffline = account.status === 'offline';

  if (!isOffline && !account.problem) {
    return <Waiting message="Setting your table…" />;
  }
  return (
    <Screen>
      <EmptyState
        icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        title="Your account didn’t open"
        hint={isOffline ? refusals.offline : account.problem?.message}
        action={{
          label: 'Retry',
          icon: 'refresh',
          onPress: () => account.retry(),
        }}
      >
        <Button
          label="Sign out"
          variant="link"
          onPress={() => dispatch(signOut())}
        />
      </EmptyState>
    </Screen>
  );
}
