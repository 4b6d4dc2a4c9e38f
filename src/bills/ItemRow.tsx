import { personIn, type BillItem, type Group } from '../../domain';
import { AmountRow } from './AmountRow';

type Props = {
  group: Group;
  item: Omit<BillItem, 'amount'>;
  index: number;
  figure: string;
  onPress?: () => void;
};

export function ItemRow({ group, item, index, figure, onPress }: Props) {
  const title = item.name.trim() || `Item ${index + 1}`;
  const names =
    item.userIds.map(id => personIn(group, id).name).join(', ') || 'Nobody yet';
  return (
    <AmountRow
      title={title}
      subtitle={names}
      figure={figure}
      label={`${title}, ${figure}, ${names}`}
      chevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
