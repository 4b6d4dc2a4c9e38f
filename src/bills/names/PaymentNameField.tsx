import { useWatch, type Control } from 'react-hook-form';
import {
  readPaymentName,
  type PaymentApp,
  type PaymentNames,
} from '../../../domain';
import { FormField } from '../../components';
import { handleWords } from '../billWords';

type Props = {
  control: Control<PaymentNames>;
  name: PaymentApp;
  label: string;
  placeholder: string;
  hint?: string;
};

/** Says which name it read in the text, since money will be sent to it. */
export function PaymentNameField({ hint, ...field }: Props) {
  const { control, name: app } = field;
  const name = readPaymentName(app, useWatch({ control, name: app }) ?? '');
  return (
    <FormField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      hint={name ? `Friends will pay ${handleWords(app, name)}` : hint}
      {...field}
    />
  );
}
