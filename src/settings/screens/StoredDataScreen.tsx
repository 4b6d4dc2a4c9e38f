import { whatIsStored } from '../../../domain';
import { Card, Header, Screen } from '../../components';
import { Facts } from '../components/Facts';
import { DeleteAccountRow } from '../deletion/DeleteAccountRow';

export default function StoredDataScreen() {
  return (
    <Screen header={<Header title="What Tallyfork stores" />}>
      <Facts lists={whatIsStored} />
      <Card>
        <DeleteAccountRow />
      </Card>
    </Screen>
  );
}
