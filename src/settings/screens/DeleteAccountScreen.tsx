import { whatDeletionDoes } from '../../../domain';
import { Header, Notice, Screen } from '../../components';
import { useAppSelector } from '../../store';
import { Facts } from '../components/Facts';
import { DeleteBar } from '../deletion/DeleteBar';

export default function DeleteAccountScreen() {
  // The bar starts afresh when a link is sent and when it is opened.
  const awaitedEmail = useAppSelector(state => state.account.emailToConfirm);

  return (
    <Screen
      header={<Header title="Delete account" />}
      footer={<DeleteBar key={awaitedEmail} />}
    >
      <Notice
        tone="warning"
        title="Paying for Premium?"
        message="Cancel it in your app store too. Deleting your account doesn’t."
      />
      <Facts lists={whatDeletionDoes} />
    </Screen>
  );
}
