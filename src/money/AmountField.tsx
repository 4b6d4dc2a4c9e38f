import type { ComponentProps } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { formatAmount, plainAmount, typedAmountSchema } from '../../domain';
import { FormField } from '../components';

type Props<Values extends FieldValues, Output> = ComponentProps<
  typeof FormField<Values, Output>
> & { currency: string };

/** A form's field for money. It holds the text as typed, and says beneath it how that was read. */
export function AmountField<Values extends FieldValues, Output = Values>({
  currency,
  hint,
  ...field
}: Props<Values, Output>) {
  const text = useWatch({ control: field.control, name: field.name });
  const amount = typedAmountSchema(currency).safeParse(text).data;
  return (
    <FormField
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      placeholder={plainAmount(0, currency)}
      hint={amount ? `That’s ${formatAmount(amount, currency)}` : hint}
      {...field}
    />
  );
}
