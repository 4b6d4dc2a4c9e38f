import { compact } from 'es-toolkit';
import { useState } from 'react';
import { ListRow } from '../components';
import { PaymentNamesSheet } from './names/PaymentNamesSheet';
import { usePaymentNames } from './names/usePaymentNames';

export function PaymentNamesRow() {
  const [isOpen, setOpen] = useState(false);
  const names = usePaymentNames().data;
  const summary = compact([
    names?.venmo && `Venmo @${names.venmo}`,
    names?.paypal && `paypal.me/${names.paypal}`,
  ]).join('\n');
  return (
    <>
      <ListRow
        icon="wallet-outline"
        title="Getting paid"
        subtitle={summary || 'Add your Venmo or PayPal name'}
        chevron
        onPress={() => setOpen(true)}
      />
      <PaymentNamesSheet visible={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}
