import { useWatch } from 'react-hook-form';
import { Card, FormField } from '../../components';
import { AmountField, CurrencyPicker } from '../../money';
import { useSplitForm } from './splitForm';
import { TipField } from './TipField';

export function TotalCard({ asksForTitle }: { asksForTitle: boolean }) {
  const { control, getValues, setValue, trigger } = useSplitForm();
  const currency = useWatch({ control, name: 'currency' });

  function changeCurrency(code: string) {
    setValue('currency', code);
    // The same text may read differently in another currency.
    const prices = getValues('items').map(
      (_, index) => `items.${index}.amount` as const,
    );
    trigger(
      (['total', ...prices] as const).filter(name => getValues(name) !== ''),
    );
  }

  return (
    <Card>
      <AmountField
        control={control}
        name="total"
        label="Bill total"
        hint="With tax, before the tip"
        currency={currency}
        trailing={<CurrencyPicker value={currency} onChange={changeCurrency} />}
      />
      <TipField />
      {asksForTitle && (
        <FormField
          control={control}
          name="title"
          label="What was it for?"
          placeholder="Optional, like Taco night"
        />
      )}
    </Card>
  );
}
