import { compact } from 'es-toolkit';
import { personIn, plainAmount } from '../../../domain';
import { Card, Icon, ListRow, Notice, SectionHeader } from '../../components';
import { copyText } from '../../sharing/copyText';
import { handleWords } from '../billWords';
import { transferFor } from './transferFor';
import type { Bill } from './useBill';

/** Everything that a Pay button fills in, for when the payment app drops some of it. */
export function PayDetails({
  bill: { group, split },
  amount,
}: {
  bill: Bill;
  amount: number;
}) {
  const { note, links } = transferFor(split, amount);
  const details = compact([
    { what: 'Amount', text: plainAmount(amount, split.currency) },
    links.venmo && {
      what: 'Venmo name',
      text: handleWords('venmo', split.payTo.venmo),
    },
    links.paypal && {
      what: 'PayPal link',
      text: handleWords('paypal', split.payTo.paypal),
    },
    { what: 'Note', text: note },
  ]);
  return (
    <>
      <SectionHeader title="Payment details" aside="Tap to copy" />
      {!links.venmo && !links.paypal && (
        <Notice
          message={`${personIn(group, split.creatorId).name} has no payment link for ${split.currency}. Pay any way you both like, then mark it paid.`}
        />
      )}
      <Card gap="xs">
        {details.map(({ what, text }) => (
          <ListRow
            key={what}
            overline={what}
            title={text}
            label={`Copy ${what}, ${text}`}
            trailing={<Icon name="copy-outline" tone="action" />}
            onPress={() => copyText(what, text)}
          />
        ))}
      </Card>
    </>
  );
}
