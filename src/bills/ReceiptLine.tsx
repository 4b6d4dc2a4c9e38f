import { formatAmount } from '../../domain';
import { Row, Text } from '../components';
import { Figure } from './Figure';

type Props = {
  label: string;
  amount: number;
  currency: string;
  isSum?: boolean;
};

export function ReceiptLine({ label, amount, currency, isSum }: Props) {
  const variant = isSum ? 'title' : 'lead';
  return (
    <Row accessible gap="md">
      <Text variant={variant} grow>
        {label}
      </Text>
      <Figure variant={variant}>{formatAmount(amount, currency)}</Figure>
    </Row>
  );
}
