import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { noPaymentNames, paymentNamesSchema } from '../../../domain';
import {
  Button,
  Loaded,
  ProblemNotice,
  Sheet,
  SkeletonRows,
  Text,
} from '../../components';
import { useAction } from '../../store';
import { PaymentNameField } from './PaymentNameField';
import { usePaymentNames } from './usePaymentNames';

type Props = {
  visible: boolean;
  onClose(): void;
  saveLabel?: string;
  /** Called once the names are saved and the sheet has left the screen. */
  onSaved?(): void;
};

const resolver = zodResolver(paymentNamesSchema);

export function PaymentNamesSheet({
  saveLabel = 'Save',
  onSaved,
  ...sheet
}: Props) {
  const stored = usePaymentNames();
  const names = stored.data === null ? noPaymentNames : stored.data;
  const { run, problem, clearProblem } = useAction('savePaymentNames');
  const { control, handleSubmit } = useForm({ resolver, values: names });
  const wasSaved = useRef(false);

  const save = handleSubmit(async typed => {
    wasSaved.current = !(await run(typed)).problem;
    if (wasSaved.current) {
      sheet.onClose();
    }
  });

  function finish() {
    clearProblem();
    if (wasSaved.current) {
      wasSaved.current = false;
      onSaved?.();
    }
  }

  return (
    <Sheet
      {...sheet}
      title="Getting paid"
      onHidden={finish}
      footer={names && <Button label={saveLabel} onPress={save} />}
    >
      <Loaded
        compact
        source={{ ...stored, data: names }}
        skeleton={<SkeletonRows count={2} />}
      >
        {() => (
          <>
            <Text tone="muted">
              Friends get a Pay button with their share filled in. Leave out any
              that you don’t use.
            </Text>
            <PaymentNameField
              control={control}
              name="venmo"
              label="Venmo"
              placeholder="@name or your link"
              hint="For bills in US dollars"
            />
            <PaymentNameField
              control={control}
              name="paypal"
              label="PayPal"
              placeholder="paypal.me/name"
            />
          </>
        )}
      </Loaded>
      <ProblemNotice problem={problem} />
    </Sheet>
  );
}
