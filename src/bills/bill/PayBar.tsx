import { StyleSheet } from 'react-native';
import { Button, Row } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useOpenLink } from '../../sharing/useOpenLink';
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
  const open = useOpenLink();

  return (
    <>
      {(venmo || paypal) && (
        <Row gap="md" align="stretch">
          {venmo && venmoWeb && (
            <Button
              label="Pay with Venmo"
              style={styles.wide}
              onPress={() => links.open(venmo).catch(() => open(venmoWeb))}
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
