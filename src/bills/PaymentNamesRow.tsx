import { compact } from 'es-toolkit';
import { useState } from 'react';
import { ListRow } from '../components';
import { handleWords } from './billWords';
import { PaymentNamesSheet } from './names/PaymentNamesSheet';
import { usePaymentNames } from './names/usePaymentNames';

export function PaymentNamesRow() {
  const [isOpen, setOpen] = useState(false);
  const names = usePaymentNames().data;
  const summary = compact([
    names?.venmo && `Venmo ${handleWords('venmo', names.venmo)}`,
    names?.paypal && handleWords('paypal', names.paypal),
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
