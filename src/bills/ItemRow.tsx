import { personIn, type BillItem, type Group } from '../../domain';
import { ListRow } from '../components';
import { Figure } from './Figure';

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
    <ListRow
      title={title}
      subtitle={names}
      trailing={<Figure>{figure}</Figure>}
      label={`${title}, ${figure}, ${names}`}
      chevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
