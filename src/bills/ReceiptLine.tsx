import { formatAmount } from '../../domain';
import { Row, Text } from '../components';

type Props = {
  label: string;
  amount: number;
  currency: string;
  isSum?: boolean;
};

export function ReceiptLine({ label, amount, currency, isSum }: Props) {
  const variant = isSum ? 'title' : 'lead';
  return (
    <Row accessible gap="md" align="start">
      <Text variant={variant} grow>
        {label}
      </Text>
      <Text variant={variant} tabular>
        {formatAmount(amount, currency)}
      </Text>
    </Row>
  );
}
