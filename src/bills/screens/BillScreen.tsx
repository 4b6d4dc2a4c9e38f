import { stakeIn } from '../../../domain';
import { Card, EmptyState, Header, Loaded, Screen } from '../../components';
import { useUserId } from '../../store';
import type { ScreenProps } from '../../types/navigation';
import { BillHero } from '../bill/BillHero';
import { Items } from '../bill/Items';
import { PayBar } from '../bill/PayBar';
import { PayDetails } from '../bill/PayDetails';
import { Receipt } from '../bill/Receipt';
import { Shares } from '../bill/Shares';
import { useBill } from '../bill/useBill';
import { PaymentNamesRow } from '../PaymentNamesRow';

export default function BillScreen({ navigation, route }: ScreenProps<'Bill'>) {
  const userId = useUserId();
  const source = useBill(route.params);
  const bill = source.data;

  if (!bill) {
    return (
      <Screen header={<Header title="The bill" />}>
        <Loaded
          source={source}
          empty={
            <EmptyState
              dish="receipt"
              title="This split was deleted"
              hint="There’s nothing left to pay on it."
              action={{ label: 'Go back', onPress: navigation.goBack }}
            />
          }
        >
          {() => null}
        </Loaded>
      </Screen>
    );
  }

  const { kind, amount } = stakeIn(bill.split, userId);
  return (
    <Screen
      hero={<BillHero bill={bill} />}
      footer={kind === 'owes' && <PayBar bill={bill} amount={amount} />}
    >
      <Receipt split={bill.split} />
      <Shares bill={bill} />
      {bill.split.items.length > 0 && <Items bill={bill} />}
      {kind === 'owes' && <PayDetails bill={bill} amount={amount} />}
      {kind === 'isOwed' && (
        <Card>
          <PaymentNamesRow />
        </Card>
      )}
    </Screen>
  );
}
