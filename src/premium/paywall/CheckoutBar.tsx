import { formatAmount } from '../../../domain';
import { Button, Notice, Row, Stack, Text } from '../../components';
import type { PaywallState } from './usePaywall';

export function CheckoutBar({ paywall }: { paywall: PaywallState }) {
  const { group, product, products, shortfall } = paywall.offer;

  if (paywall.isUnfinished) {
    return (
      <Stack gap="sm">
        <Notice
          tone="warning"
          title="Your purchase is safe."
          message="We couldn’t confirm it just now. You won’t be charged again."
        />
        <Button label="Confirm purchase" onPress={paywall.finish} />
      </Stack>
    );
  }
  if (products.data?.length === 0) {
    return null;
  }
  return (
    <Stack gap="xs">
      {paywall.report ? (
        <Notice {...paywall.report} />
      ) : (
        product && shortfall && <Notice tone="warning" message={shortfall} />
      )}
      {product && (
        <Button
          variant="gradient"
          label={`Subscribe for ${formatAmount(product.price, product.currency)} a ${product.period}`}
          busy={paywall.isBusy}
          onPress={() => paywall.subscribe(product)}
        />
      )}
      <Row gap="md" justify="center">
        {product && (
          <Text variant="caption" tone="muted" grow>
            {product.tier === 'group' && `For ${group?.name}. `}
            Renews until you cancel.
          </Text>
        )}
        <Button
          variant="link"
          label="Restore purchases"
          disabled={paywall.isBusy}
          onPress={paywall.restore}
        />
      </Row>
    </Stack>
  );
}
