import { useFormState, useWatch } from 'react-hook-form';
import { formatAmount, typedAmountSchema, type Group } from '../../../domain';
import { FieldError } from '../../components';
import { ItemRow } from '../ItemRow';
import { useSplitForm } from './splitForm';

type Props = { group: Group; index: number; onOpen: () => void };

export function FoldedItem({ group, index, onOpen }: Props) {
  const { control } = useSplitForm();
  const [currency, item] = useWatch({
    control,
    name: ['currency', `items.${index}`],
  });
  const errors = useFormState({ control }).errors.items?.[index];
  const amount = typedAmountSchema(currency).safeParse(item.amount).data;
  return (
    <>
      <ItemRow
        group={group}
        item={item}
        index={index}
        figure={amount ? formatAmount(amount, currency) : '?'}
        onPress={onOpen}
      />
      <FieldError
        message={(errors?.amount ?? errors?.userIds ?? errors?.name)?.message}
      />
    </>
  );
}
