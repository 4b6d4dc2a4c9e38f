import { useCallback, useEffect, useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { BILL_ITEM_LIMIT, type Group } from '../../../domain';
import { Button, Card, FieldError, Text } from '../../components';
import { BeyondItems } from '../BeyondItems';
import { FoldedItem } from './FoldedItem';
import { ItemFields } from './ItemFields';
import { usePreview } from './preview';
import { blankItem, useSplitForm } from './splitForm';

/** The receipt's lines. One is open at a time, so a long bill stays short on screen. */
export function ItemsCard({ group }: { group: Group }) {
  const { control, trigger } = useSplitForm();
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  const [items, currency, sharers] = useWatch({
    control,
    name: ['items', 'currency', 'userIds'],
  });
  const errors = useFormState({ control, name: 'items' }).errors.items;
  const [openIndex, setOpenIndex] = useState(
    fields.length === 1 ? 0 : undefined,
  );

  // An item is checked as it folds.
  useEffect(
    () => () => {
      if (openIndex !== undefined) {
        trigger(`items.${openIndex}`);
      }
    },
    [openIndex, trigger],
  );

  function errorAt(index: number) {
    const { amount, userIds, name } = errors?.[index] ?? {};
    return (amount ?? userIds ?? name)?.message;
  }

  function addItem() {
    append(blankItem());
    setOpenIndex(fields.length);
  }

  const removeItem = useCallback(
    (index: number) => {
      remove(index);
      setOpenIndex(undefined);
    },
    [remove],
  );

  return (
    <Card gap="sm">
      {fields.length === 0 && (
        <>
          <Text tone="muted">Add each dish or drink, and tick who had it.</Text>
          <FieldError message={errors?.root?.message ?? errors?.message} />
        </>
      )}
      {fields.map(({ id, ...field }, index) =>
        index === openIndex ? (
          <ItemFields
            key={id}
            group={group}
            index={index}
            onRemove={removeItem}
          />
        ) : (
          <FoldedItem
            key={id}
            {...(items[index] ?? field)}
            group={group}
            index={index}
            currency={currency}
            headcount={sharers.length}
            error={errorAt(index)}
            onOpen={setOpenIndex}
          />
        ),
      )}
      {fields.length < BILL_ITEM_LIMIT ? (
        <Button
          small
          variant="tinted"
          icon="add"
          label="Add an item"
          onPress={addItem}
        />
      ) : (
        <Text tone="muted">
          That’s {BILL_ITEM_LIMIT} items, the most that a split holds.
        </Text>
      )}
      <Rest />
    </Card>
  );
}

function Rest() {
  const terms = usePreview()?.terms;
  return terms?.mode === 'itemised' && <BeyondItems bill={terms} />;
}
