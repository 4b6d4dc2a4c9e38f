import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { formatAmount, typedAmountSchema, type Group } from '../../../domain';
import { Divider, FieldError, Icon, Touchable } from '../../components';
import { itemTitle } from '../billWords';
import { ItemRow } from '../ItemRow';
import type { SplitForm } from './splitForm';

type Props = SplitForm['items'][number] & {
  group: Group;
  index: number;
  currency: string;
  headcount: number;
  error: string | undefined;
  onOpen(index: number): void;
};

/** The form hands out copies of its values, so they are compared by content. */
export const FoldedItem = memo(function Folded({
  index,
  name,
  amount,
  currency,
  error,
  onOpen,
  ...row
}: Props) {
  const title = itemTitle(name, index);
  const price = typedAmountSchema(currency).safeParse(amount).data;
  const figure = price ? formatAmount(price, currency) : 'No price';
  return (
    <>
      <Touchable label={`${title}, ${figure}`} onPress={() => onOpen(index)}>
        <ItemRow
          {...row}
          title={title}
          figure={figure}
          trailing={<Icon name="chevron-down" size={18} tone="hint" />}
        />
      </Touchable>
      <FieldError message={error} />
      <Divider />
    </>
  );
}, isEqual);
