import { Fragment, useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { BILL_ITEM_LIMIT, type Group } from '../../../domain';
import { Button, Card, Divider, FieldError, Text } from '../../components';
import { BeyondItems } from '../BeyondItems';
import { FoldedItem } from './FoldedItem';
import { ItemFields } from './ItemFields';
import { usePreview, useSplitForm } from './splitForm';

/** The receipt's lines. One is open at a time, so a long bill stays short on screen. */
export function ItemsCard({ group }: { group: Group }) {
  const { control, trigger } = useSplitForm();
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  const error = useFormState({ control, name: 'items' }).errors.items;
  const [openIndex, setOpenIndex] = useState<number>();

  function open(index: number) {
    if (openIndex !== undefined) {
      trigger(`items.${openIndex}`);
    }
    setOpenIndex(index);
  }

  function addItem() {
    append({ name: '', amount: '', userIds: [] });
    open(fields.length);
  }

  function removeItem(index: number) {
    remove(index);
    setOpenIndex(undefined);
  }

  return (
    <Card gap="sm">
      {fields.length === 0 && (
        <>
          <Text tone="muted">Add each dish or drink, and tick who had it.</Text>
          <FieldError message={error?.root?.message ?? error?.message} />
        </>
      )}
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          {index === openIndex ? (
            <ItemFields
              group={group}
              index={index}
              onRemove={() => removeItem(index)}
            />
          ) : (
            <FoldedItem
              group={group}
              index={index}
              onOpen={() => open(index)}
            />
          )}
        </Fragment>
      ))}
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
