import { StyleSheet } from 'react-native';
import { Button, Row, toast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useUserId } from '../../store';
import { transferFor } from './transferFor';
import type { Bill } from './useBill';
import { useMarkShare } from './useMarkShare';

/** Neither payment app reports back, so opening one marks nothing. */
export function PayBar({ bill, amount }: { bill: Bill; amount: number }) {
  const { links } = useServices();
  const userId = useUserId();
  const mark = useMarkShare(bill);
  const { venmo, venmoWeb, paypal } = transferFor(bill.split, amount).links;

  async function open(url: string, fallback?: string): Promise<void> {
    try {
      await links.open(url);
    } catch {
      return fallback
        ? open(fallback)
        : toast('That wouldn’t open. Copy the details and pay from there.', {
            tone: 'error',
          });
    }
  }

  return (
    <>
      {(venmo || paypal) && (
        <Row gap="md" align="stretch">
          {venmo && (
            <Button
              label="Pay with Venmo"
              style={styles.wide}
              onPress={() => open(venmo, venmoWeb)}
            />
          )}
          {paypal && (
            <Button
              label={venmo ? 'PayPal' : 'Pay with PayPal'}
              variant={venmo ? 'tinted' : 'primary'}
              style={styles.wide}
              onPress={() => open(paypal)}
            />
          )}
        </Row>
      )}
      <Button
        label="Mark as paid"
        variant={venmo || paypal ? 'outline' : 'primary'}
        onPress={() => mark(userId, true)}
      />
    </>
  );
}

const styles = StyleSheet.create({ wide: { flexGrow: 1, flexShrink: 1 } });
