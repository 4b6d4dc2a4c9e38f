import type { Group } from '../../../domain';
import { useDinnerBill } from '../../bills/useDinnerBill';
import { Button, Card, ListRow } from '../../components';

type Props = { group: Group; dinnerId: string };

export function BillRow({ group, dinnerId }: Props) {
  const { label, onPress } = useDinnerBill(group, dinnerId);
  return (
    <Card padding="md">
      <ListRow
        icon="receipt"
        title={label}
        subtitle="Who owes what"
        chevron
        onPress={onPress}
      />
    </Card>
  );
}

export function BillButton({ group, dinnerId }: Props) {
  return <Button icon="receipt" {...useDinnerBill(group, dinnerId)} />;
}
